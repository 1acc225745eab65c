/** Keeps "22. Februar" or "6 weeks" on one line by replacing the space after a number with a no-break space. */
export function joinNumberAndWord(text: string): string {
  return text.replace(/(\b\d{1,2}\.?) (?=[A-Za-zÄÖÜ])/g, '$1\u00A0');
}
