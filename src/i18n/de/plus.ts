import type { plus as english } from '../en/plus';

export const plus: typeof english = {
  title: 'Rondo Plus',
  tagline: 'Ohne Konto, Werbung und Tracking',
  loading: 'Preise werden geladen',
  plan: 'Tarif',
  saving: 'Spare {{percent}} %',
  restoreLabel: 'Käufe wiederherstellen',
  activated: 'Rondo Plus ist aktiv. Danke!',
  acknowledge: 'Verstanden',
  subscribed: 'Du hast Rondo Plus',
  manage: 'Abo verwalten',
  manageHint: { appStore: 'Im App Store ändern oder kündigen', googlePlay: 'Bei Google Play ansehen oder kündigen' },
  manageFailed: 'Der Store ließ sich nicht öffnen. Du kannst das Abo in deinem Store-Konto verwalten.',
  stores: { appStore: 'App-Store', googlePlay: 'Google-Play' },
  card: {
    offer: 'Teilen, Verträge, Farben und mehr',
    lapsed: 'Plus ist abgelaufen. Deine Daten sind noch da.',
  },
  features: {
    attachments: {
      title: 'Fotos und PDFs anhängen',
      description: 'Anleitung oder Beleg direkt bei der Aufgabe, verschlüsselt auf dem Gerät.',
    },
    sharing: {
      title: 'Listen teilen, gratis für Eingeladene',
      description: 'Eine Person hakt ab, alle sehen es. Ende-zu-Ende-verschlüsselt.',
    },
    nagging: {
      title: 'Nachhaken, bis es erledigt ist',
      description: 'Rondo erinnert dich erneut, auf Wunsch alle 15 Minuten.',
    },
    contracts: {
      title: 'Verträge und Kündigungsfristen',
      description: 'Eine Erinnerung vor Fristende, die Kündigungs-E-Mail liegt schon bereit.',
    },
    cloudSync: {
      title: 'Verschlüsselter iCloud-Sync',
      description: 'Dieselben Erinnerungen auf iPhone und iPad, über deine eigene iCloud.',
    },
    voice: { title: 'Erinnerungen per Sprache', description: 'Sag, was und wann. Das Diktat bleibt auf diesem Gerät.' },
    themes: {
      title: 'Farben und App-Symbole',
      description: 'Sechs Farben, hell und dunkel, acht Symbole.',
    },
  },
  plans: {
    yearly: {
      name: 'Jährlich',
      summary: 'Zahlung pro Jahr',
      action: 'Jährlich abonnieren',
      terms: '{{price}} pro Jahr. Verlängert sich, bis du kündigst.',
      status: 'Jahresabo',
    },
    monthly: {
      name: 'Monatlich',
      summary: 'Zahlung pro Monat',
      action: 'Monatlich abonnieren',
      terms: '{{price}} pro Monat. Verlängert sich, bis du kündigst.',
      status: 'Monatsabo',
    },
    lifetime: {
      name: 'Für immer',
      summary: 'Einmal zahlen',
      action: 'Plus kaufen',
      terms: 'Einmalig {{price}}. Kein Abo.',
      status: 'Für immer freigeschaltet',
    },
  },
  trial: {
    summary_one: '1 Tag gratis',
    summary_other: '{{count}} Tage gratis',
    action_one: '1 Tag gratis testen',
    action_other: '{{count}} Tage gratis testen',
    terms_one: '1 Tag gratis, danach {{priceTerms}}',
    terms_other: '{{count}} Tage gratis, danach {{priceTerms}}',
    end: 'Testphase endet am {{date}}',
  },
  notices: {
    unavailable: {
      title: 'Der Store ist nicht erreichbar',
      message: 'Prüfe deine Verbindung und ob du im Store angemeldet bist.',
    },
    pending: {
      title: 'Dein Kauf steht noch aus',
      message: 'Es fehlt eine Freigabe oder Zahlung. Plus startet, sobald der Store bestätigt.',
    },
    purchaseFailed: {
      title: 'Kauf nicht abgeschlossen',
      message: 'Prüfe deine Verbindung. Schon bezahlt? Tippe auf „Wiederherstellen“.',
    },
    nothingToRestore: {
      title: 'Kein Kauf gefunden',
      message: 'Dieses Store-Konto hat kein aktives Plus. Hast du es mit einem anderen gekauft?',
    },
    restoreFailed: {
      title: 'Das hat nicht geklappt',
      message: 'Der Store antwortet nicht. Prüfe deine Verbindung und versuch es noch einmal.',
    },
  },
  terms: {
    title: 'Bedingungen',
    payment: {
      title: 'Zahlung',
      text: 'Plus wird über dein {{store}}-Konto abgerechnet, zu dem Preis, den du vor dem Bestätigen siehst. Es gilt auf allen Geräten mit diesem Konto. Es gelten die Bedingungen des Stores, auch für Erstattungen.',
    },
    renewal: {
      title: 'Verlängerung und Kündigung',
      text: 'Ein Monats- oder Jahresabo verlängert sich automatisch, wenn du nicht spätestens 24 Stunden vor Ablauf kündigst. Du kündigst in deinem {{store}}-Konto; Rondo zu löschen genügt nicht. Plus bleibt dir bis zum Ende des bezahlten Zeitraums.',
    },
    trial: {
      title: 'Testphase',
      text: 'Der Store bietet die Testphase einmal pro Konto an. Sie geht in ein kostenpflichtiges Jahresabo über, wenn du nicht spätestens 24 Stunden vor ihrem Ende kündigst.',
    },
    lifetime: { title: 'Für immer', text: 'Du zahlst einmal, nichts verlängert sich.' },
    lapse: {
      title: 'Wenn Plus endet',
      text: 'Nichts wird gelöscht, und Rondo erinnert dich weiter, auch an Verträge. Verträge und Anhänge kannst du ansehen, exportieren und löschen. Geteilte Listen bleiben synchron, nehmen aber keine neuen Erinnerungen auf. Farbe und Symbol bleiben. Die übrigen Plus-Funktionen enden.',
    },
  },
  privacy: {
    title: 'Datenschutz',
    subtitle: 'Kein Konto, keine Werbung, kein Tracking',
    storage: {
      title: 'Deine Daten bleiben auf dem Gerät',
      text: 'Erinnerungen, Verlauf, Anhänge und automatische Backups liegen verschlüsselt auf diesem Gerät. Wir können sie nicht lesen und haben keine Kopie, aus der sie sich wiederherstellen ließen. Rondo enthält keine Nutzungsanalyse.',
    },
    notifications: {
      title: 'Mitteilungen und Widgets',
      text: 'Mitteilungen werden auf diesem Gerät geplant. Sie nennen keine Titel, außer du schaltest das ein; dann speichert auch das System diese Titel. Widgets lesen die nächsten Titel aus einer Datei auf diesem Gerät, die Rondo nicht verschlüsselt. Mit App-Sperre zeigen sie keine Titel.',
    },
    recognition: {
      title: 'Diktat und Dokumente',
      text: 'Rondo erkennt Diktate und liest Dokumente auf diesem Gerät und lädt beides nicht hoch. Nutzt du den Sprachassistenten des Systems, gelten für das Gesagte dessen Datenschutzbestimmungen.',
    },
    sharing: {
      title: 'Geteilte Listen',
      text: 'Nur wenn du eine Liste teilst oder einer beitrittst, verbindet sich Rondo mit seinem Server. Die Liste ist Ende-zu-Ende-verschlüsselt: Ihr Schlüssel steckt in der Einladung und erreicht den Server nie. Der Server sieht zufällige Kennungen, Zeitpunkt und Größe von Änderungen und deine IP-Adresse. Wer eine gültige Einladung hat, kann die Liste und die Namen der Mitglieder lesen. Anhänge werden nicht hochgeladen.',
    },
    iCloud: {
      title: 'iCloud-Sync',
      text: 'Wenn du ihn einschaltest, werden Erinnerungen auf diesem Gerät verschlüsselt und in deiner eigenen iCloud gespeichert. Der Schlüssel liegt in deinem iCloud-Schlüsselbund. Wir haben auf beides keinen Zugriff.',
    },
    exports: {
      title: 'Kalender und Exporte',
      text: 'Der Kalender-Sync ist aus, bis du ihn einschaltest. Er schreibt Titel und Termine, aber nie Notizen. Wer den Kalender sehen kann, kann sie lesen. Ein CSV-Export ist nicht verschlüsselt. Der Export für ein neues Handy ist mit deinem Passwort verschlüsselt.',
    },
    deletion: {
      title: 'Löschen',
      text: 'Der Papierkorb wird nach 30 Tagen geleert, und nur die letzten 7 automatischen Backups bleiben erhalten. Löschst du Rondo, verschwinden deine Erinnerungen von diesem Gerät. Was du geteilt, synchronisiert oder exportiert hast, bleibt, wo es ist.',
    },
    purchases: {
      title: 'Käufe',
      appStore:
        'Apple wickelt die Zahlung ab. Rondo fragt den App Store nach deinem Tarif und sieht weder deinen Namen noch Zahlungsdaten.',
      googlePlay:
        'Google wickelt die Zahlung ab. Rondo fragt Google Play nach deinem Tarif und sieht weder deinen Namen noch Zahlungsdaten. Googles Abrechnungsbibliothek kann eigene Diagnosedaten an Google senden. Sie enthalten keine Erinnerungen.',
    },
  },
};
