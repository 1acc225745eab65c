import type { phrase as english } from '../en/phrase';

export const phrase: typeof english = {
  suggestion: {
    apply: 'Übernehmen',
    label: 'Rhythmus übernehmen: {{schedule}}',
    newTitle: 'Titel: „{{title}}“',
  },
  dictation: {
    open: 'Diktieren',
    title: 'Erinnerung diktieren',
    starting: 'Startet …',
    listening: 'Hört zu …',
    example: 'Zum Beispiel: „Filter wechseln alle drei Monate“',
    privacy: 'Wird auf diesem Gerät erkannt. Nichts wird aufgezeichnet oder gesendet.',
    stop: 'Stopp',
    heard: '„{{transcript}}“',
    fields: { title: 'Titel', repeat: 'Rhythmus', due: 'Fällig', firstDue: 'Erstmals fällig', time: 'Uhrzeit' },
    noSchedule: 'Es war kein Datum zu hören. Der Rhythmus bleibt, wie er ist.',
    apply: 'Übernehmen',
    repeat: 'Noch einmal sprechen',
    typeInstead: 'Lieber tippen',
    failures: {
      silence: {
        title: 'Es war nichts zu hören',
        message: 'Halte das Handy näher und sprich, sobald „Hört zu“ erscheint.',
      },
      denied: {
        title: 'Diktieren ist nicht erlaubt',
        message: 'Erlaube Rondo in den Einstellungen das Mikrofon und die Spracherkennung.',
      },
      unavailable: {
        title: 'Auf diesem Gerät nicht verfügbar',
        message:
          'Dieses Gerät kann Deutsch nicht offline erkennen, und Rondo schickt deine Stimme nie an einen Server. Vielleicht hilft es, die Sprache in den Geräteeinstellungen fürs Diktieren zu laden.',
      },
      failed: {
        title: 'Diktat abgebrochen',
        message: 'Vielleicht nutzt gerade eine andere App oder ein Anruf das Mikrofon.',
      },
    },
  },
};
