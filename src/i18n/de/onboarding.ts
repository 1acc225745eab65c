import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  step: 'Schritt {{current}} von {{total}}',
  welcome: {
    title: 'Für alles, was wiederkehrt',
    action: 'Los geht’s',
    chores: 'Aufgaben im eigenen Rhythmus',
    choresHint: 'Du hakst ab, Rondo rechnet den nächsten Termin aus.',
    dates: 'Geburtstage und Verträge',
    datesHint: 'Rechtzeitig fürs Geschenk und rechtzeitig zum Kündigen.',
    privacy: 'Nur für dich',
    privacyHint: 'Kein Konto, kein Tracking. Verschlüsselt auf diesem Gerät.',
  },
  permission: {
    title: 'Am richtigen Tag erinnert werden',
    message: 'Hake direkt in der Mitteilung ab oder lass dich morgen wieder erinnern.',
    action: 'Mitteilungen erlauben',
  },
  lockScreen: {
    title: 'Was soll dein Sperrbildschirm zeigen?',
    message: 'Wer dein Handy sieht, kann mitlesen. Du kannst das in den Einstellungen ändern.',
    generic: 'Titel verbergen',
    titles: 'Titel zeigen',
  },
  exampleTitle: 'Wasserfilter wechseln',
};
