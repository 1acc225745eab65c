const DECORATION_PATTERN = /[\u2600-\u27BF\u{1F300}-\u{1FAFF}]|\uFE0F|\u200D|!|\(\s*\*?\d+(?:\.|st|nd|rd|th)?\s*\)/gu;

/** Events that mention a birthday, or share a calendar with birthdays, without being one. */
const OTHER_OCCASION_PATTERN =
  /\b(?:party|gift|present|dinner|lunch|cake|card|anniversary|feiern?|geschenk|kuchen|jahrestag|hochzeitstag|namenstag|jubiläum)\b|^(?:happy birthday|herzlichen glückwunsch|alles gute)/i;

/** The first group of each pattern is the name. */
const NAME_PATTERNS = [
  /^(.+?) \((?:\d+(?:\.|st|nd|rd|th) )?(?:birthday|geburtstag)\)$/i,
  /^(?:\d+(?:\.|st|nd|rd|th) )?(?:birthday|b-?day|geburtstag|geb\.)(?: ?[:\-–])? (?:(?:of|von) )?(.+)$/i,
  /^(.+?) hat (?:heute )?geburtstag$/i,
  /^(.+?)(?:['’]s?|:| [-–]) (?:\d+(?:\.|st|nd|rd|th) )?(?:birthday|b-?day|geburtstag)$/i,
  /^(.+?) (?:\d+(?:st|nd|rd|th) )?(?:birthday|b-?day)$/i,
];

const GERMAN_GENITIVE_PATTERN = /^(.+?) (?:\d+\. )?geburtstag$/i;

/** The final `s` of these names is not the German genitive ending. */
const NAME_ENDING_IN_S_PATTERN =
  /(?:ss|[^o]us|\b(?:jonas|th?omas|andreas|lu[ck]as|matt?hias|tobias|ni[ck]+o?las|elias|hans|jens|lars|nie?ls|mats|(?:jo)?hannes|denn?is|chris|iris|doris|boris|lo?uis|ines|agnes))$/i;

function removeGenitiveEnding(name: string): string {
  return NAME_ENDING_IN_S_PATTERN.test(name) ? name : name.replace(/s$/, '');
}

/**
 * Returns the person's name from an English or German event title, or `null` when the event is no birthday.
 * In a birthday calendar a title without a keyword is the name itself.
 */
export function parseBirthdayTitle(title: string, isInBirthdayCalendar: boolean): string | null {
  const text = title.replace(DECORATION_PATTERN, '').replace(/\s+/g, ' ').trim();
  if (OTHER_OCCASION_PATTERN.test(text) || /^(?:birthday|geburtstag)?$/i.test(text)) return null;

  for (const pattern of NAME_PATTERNS) {
    const name = pattern.exec(text)?.[1];
    if (name) return name;
  }
  const genitiveName = GERMAN_GENITIVE_PATTERN.exec(text)?.[1];
  if (genitiveName) return removeGenitiveEnding(genitiveName);
  return isInBirthdayCalendar || title.includes('🎂') ? text : null;
}
