import type { backups as english } from '../en/backups';

export const backups: typeof english = {
  title: 'Backups',
  latest: 'Letztes Backup',
  schedule: 'Rondo sichert einmal am Tag und behält die letzten 7 Backups, verschlüsselt auf diesem Gerät.',
  dayAndTime: '{{day}}, {{time}}',
  itemCount_one: '{{count}} Eintrag',
  itemCount_other: '{{count}} Einträge',
  reasons: {
    daily: 'Täglich',
    manual: 'Von dir erstellt',
    beforeRestore: 'Vor dem Wiederherstellen',
    beforeImport: 'Vor einem Import',
  },
  listTitle: 'Backup wiederherstellen',
  restoreLabel: 'Wiederherstellen: {{time}}, {{details}}',
  backUpNow: 'Jetzt sichern',
  backedUp: 'Gesichert',
  emptyTitle: 'Noch keine Backups',
  emptyMessage: 'Sobald du eine Erinnerung hast, sichert Rondo täglich und behält die letzten 7 Backups.',
  loadErrorTitle: 'Backups sind gerade nicht lesbar',
  loadErrorMessage: 'Es wurde nichts geändert. Entsperre dein Gerät und versuch es noch einmal.',
  unreadable_one: '{{count}} Backup lässt sich nicht öffnen',
  unreadable_other: '{{count}} Backups lassen sich nicht öffnen',
  transferHint: 'Backups gehen mit diesem Gerät verloren. Einen Export öffnest du auf jedem anderen.',
  confirmTitle: 'Dieses Backup wiederherstellen?',
  confirmMessage:
    'Deine Erinnerungen kehren zu diesem Stand zurück: {{time}}. Geteilte Listen bleiben, wie sie sind. Vorher sichert Rondo den jetzigen Stand.',
  restored: 'Backup wiederhergestellt',
  restoreErrors: {
    damaged: 'Dieses Backup ist beschädigt. Es wurde nichts geändert.',
    newerFormat: 'Dieses Backup stammt aus einer neueren Rondo-Version. Aktualisiere zuerst die App.',
  },
  transfer: {
    title: 'Auf ein neues Handy umziehen',
    subtitle: 'Erinnerungen, Verlauf, Verträge und Anhänge in einer verschlüsselten Datei',
    direction: 'Richtung',
    export: 'Exportieren',
    import: 'Importieren',
    passphrase: 'Passwort',
    newPassphraseHint: 'Mindestens {{minimum}} Zeichen. Vier zufällige Wörter eignen sich gut.',
    repeatPassphrase: 'Passwort wiederholen',
    showPassphrase: 'Passwort anzeigen',
    tooShort: 'Verwende mindestens {{minimum}} Zeichen.',
    mismatch: 'Die beiden Passwörter stimmen nicht überein.',
    warningTitle: 'Bewahre das Passwort gut auf',
    warningMessage: 'Ohne das Passwort kann niemand die Datei öffnen. Zurücksetzen lässt es sich nicht.',
    exportAction: 'Exportdatei erstellen',
    exportEmptyTitle: 'Noch nichts zu exportieren',
    exportEmptyMessage: 'Um deine Erinnerungen von einem anderen Handy zu holen, wähle „Importieren“.',
    exportedTitle: 'Export erstellt',
    exportedMessage:
      'Wenn du die Datei gespeichert oder gesendet hast, ist alles bereit. Öffne auf dem neuen Handy die Einstellungen, „Auf ein neues Handy umziehen“ und dann „Importieren“.',
    omittedFiles_one: '{{count}} Anhang ist nicht enthalten',
    omittedFiles_other: '{{count}} Anhänge sind nicht enthalten',
    omittedFilesMessage: 'Exportiert werden nur Dateien, die sich auf diesem Gerät öffnen lassen.',
    exportAgain: 'Erneut exportieren',
    importTitle: 'Übernimm deine Erinnerungen',
    importMessage:
      'Wähle die Datei vom alten Handy. Sie ergänzt, was schon hier ist; geteilte Listen kommen als private Kopien an.',
    chooseFile: 'Exportdatei auswählen',
    chooseOtherFile: 'Andere Datei auswählen',
    importPassphraseHint: 'Das Passwort, das du beim Export gewählt hast.',
    passphraseMissing: 'Gib das Passwort ein.',
    importAction: 'Öffnen und importieren',
    importedTitle: 'Import abgeschlossen',
    importedMessage: 'Alles aus der Datei ist jetzt auf diesem Gerät.',
    upToDateTitle: 'Schon aktuell',
    upToDateMessage: 'Alle Erinnerungen aus dieser Datei sind bereits hier.',
    reminders: 'Erinnerungen',
    history: 'Verlaufseinträge',
    attachments: 'Anhänge',
    goHome: 'Zur Startseite',
    progress: {
      key: 'Schlüssel wird berechnet',
      records: 'Erinnerungen werden verarbeitet',
      attachments: 'Anhang {{position}} von {{total}}',
      hint: 'Lass Rondo so lange geöffnet.',
    },
    errors: {
      unknownFormat: 'Das ist kein Rondo-Export. Wähle die Datei mit der Endung „.rondo“.',
      newerFormat:
        'Diese Datei stammt aus einer neueren Rondo-Version. Aktualisiere die App und versuch es noch einmal.',
      damaged:
        'Diese Datei ist beschädigt oder unvollständig. Es wurde nichts geändert. Kopiere oder exportiere sie erneut.',
      wrongPassphrase: 'Dieses Passwort passt nicht zur Datei. Prüfe es und versuch es noch einmal.',
    },
  },
  recovery: {
    problems: {
      keyStoreUnavailable: {
        title: 'Deine Erinnerungen sind noch gesperrt',
        message:
          'Das Gerät hat den Schlüssel nicht freigegeben. Nichts ist verloren. Entsperre es oder starte es neu und versuch es noch einmal.',
      },
      keyMissing: {
        title: 'Der Schlüssel zu deinen Erinnerungen fehlt',
        message:
          'Das kann nach einem Gerätewechsel passieren. Stelle ein Backup wieder her oder importiere eine Exportdatei.',
      },
      newerVersion: {
        title: 'Bitte aktualisiere Rondo',
        message:
          'Eine neuere Version hat deine Erinnerungen gespeichert. Sie sind unverändert und nach dem Update wieder da.',
      },
      unreadable: {
        title: 'Rondo kann deine Erinnerungen nicht öffnen',
        message:
          'Die Datei ist vielleicht beschädigt. Rondo bewahrt sie auf. Versuch es noch einmal oder nimm ein Backup.',
      },
    },
    retryFailed: 'Deine Erinnerungen lassen sich noch immer nicht öffnen.',
    noBackups: 'Auf diesem Gerät gibt es kein Backup, das sich öffnen lässt.',
    otherOptions: 'Weitere Möglichkeiten',
    importFile: 'Exportdatei importieren',
    importFileHint: 'Erstellt mit „Auf ein neues Handy umziehen“',
    importMessage: 'Wähle eine Exportdatei. Rondo startet dann mit ihrem Inhalt neu.',
    startFresh: 'Mit leerer App neu anfangen',
    confirmRestoreMessage: 'Deine Erinnerungen kehren zu diesem Stand zurück: {{time}}. Spätere Änderungen fehlen.',
    confirmFreshTitle: 'Mit leerer App neu anfangen?',
    confirmFreshMessage:
      'Deine Erinnerungen werden nicht mehr angezeigt und melden sich nicht mehr. Backups bleiben in den Einstellungen, bis neuere sie ersetzen.',
    confirmFresh: 'Neu anfangen',
  },
};
