import type { lock as english } from '../en/lock';

export const lock: typeof english = {
  title: 'Rondo ist gesperrt',
  message: 'Deine Erinnerungen sind verborgen. Sie melden sich trotzdem pünktlich.',
  unlock: 'Entsperren',
  methods: {
    face: 'Mit Gesichtserkennung oder Gerätecode',
    fingerprint: 'Mit Fingerabdruck oder Gerätecode',
    passcode: 'Mit deinem Gerätecode',
    none: 'Dieses Gerät hat keinen Code',
  },
  failed: 'Rondo konnte nicht bestätigen, dass du es bist. Versuch es noch einmal.',
  prompts: {
    unlock: 'Rondo entsperren',
    enable: 'App-Sperre einschalten',
    disable: 'App-Sperre ausschalten',
  },
  setting: 'App-Sperre',
  settingOff: 'Fragt bei jedem Öffnen nach Gesicht, Fingerabdruck oder Code',
  settingOn: 'Sperrt, sobald du Rondo verlässt. Widgets zeigen keine Titel',
  needsPasscode: 'Die App-Sperre braucht einen Gerätecode. Lege ihn zuerst in den Einstellungen deines Geräts fest.',
};
