import type { calendar as english } from '../en/calendar';

export const calendar: typeof english = {
  eventLabels: { birthday: 'Geburtstag', contract: 'Letzter Kündigungstag' },
  access: {
    title: 'Kalenderzugriff erlauben',
    action: 'Zugriff erlauben',
    deniedTitle: 'Kein Zugriff auf den Kalender',
    import: 'Rondo sucht auf diesem Gerät in deinen Kalendern nach Geburtstagen. Du wählst, welche du übernimmst.',
    sync: 'Rondo kann den nächsten Termin jeder Erinnerung in einen Kalender deiner Wahl eintragen. Vorher wird nichts eingetragen.',
    importDenied:
      'Ohne Zugriff findet Rondo keine Geburtstage. Erlaube in den Einstellungen den vollen Kalenderzugriff und komm dann zurück.',
    syncDenied:
      'Ohne Zugriff kann Rondo keine Termine eintragen. Erlaube in den Einstellungen den vollen Kalenderzugriff und komm dann zurück.',
  },
  failed: { title: 'Kalender nicht lesbar', message: 'Es wurde nichts geändert. Versuch es noch einmal.' },
  sync: {
    subtitle: 'Zeigt den nächsten Termin jeder Erinnerung als ganztägigen Eintrag.',
    target: 'Eintragen in',
    local: 'Nur auf diesem Gerät',
    turnOff: 'Kalender-Sync ausschalten',
    offHint: 'Entfernt die Termine aus dem Kalender',
    visibilityTitle: 'Wer das sehen kann',
    visibility:
      'Titel und Termine stehen unverschlüsselt im Kalender, auch mit App-Sperre. Lesen können sie der Anbieter, Apps mit Kalenderzugriff und alle, mit denen du ihn teilst. Notizen werden nie eingetragen.',
    oneWay:
      'Der Sync geht nur in eine Richtung. Rondo markiert seine Termine mit ↻ und stellt sie wieder her, wenn du sie im Kalender änderst oder löschst.',
    syncing: 'Kalender wird aktualisiert',
    synced: 'Auf dem neuesten Stand',
    eventCount_one: '{{count}} Termin in „{{calendar}}“',
    eventCount_other: '{{count}} Termine in „{{calendar}}“',
    unavailableTitle: 'Kalender nicht gefunden',
    unavailable: 'Er wurde gelöscht oder ausgeblendet. Wähle einen anderen.',
    failedTitle: 'Kalender nicht aktualisiert',
    failed: 'Rondo erinnert dich trotzdem.',
    noCalendarsTitle: 'Kein Kalender zum Eintragen',
    noCalendars: 'Lege in deiner Kalender-App einen an und komm dann zurück.',
  },
  onboarding: {
    title: 'Verbinde deinen Kalender',
    message:
      'Importiere Geburtstage im Handumdrehen und sieh Erinnerungen auf Wunsch im Kalender. Eingetragen wird erst, wenn du es einschaltest.',
    action: 'Kalenderzugriff erlauben',
  },
};
