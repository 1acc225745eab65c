import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  unknown: 'Das hat nicht geklappt, und es wurde nichts geändert. Versuch es bitte noch einmal.',
  plusRequired: 'Dafür brauchst du Rondo Plus.',
  reminderMissing: 'Diese Erinnerung gibt es nicht mehr.',
  reminderInactive: 'Diese Erinnerung ist nicht aktiv. Setze sie zuerst fort oder stelle sie wieder her.',
  futureDate: 'Dieser Tag liegt in der Zukunft. Wähle heute oder einen früheren Tag.',
  invalidInput: 'Eine Eingabe ist ungültig. Bitte prüfe sie.',
  sharedListReadOnly: 'Diese geteilte Liste nimmt ohne Plus keine neuen Erinnerungen auf. Wähle eine andere Liste.',
  crashTitle: 'Etwas ist schiefgelaufen',
  crashMessage: 'Deine Erinnerungen sind sicher und melden sich weiterhin.',
  crashAction: 'Zur Startseite',
};
