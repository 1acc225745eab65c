import type { appearance as english } from '../en/appearance';

export const appearance: typeof english = {
  mode: 'Hell oder dunkel',
  color: 'Farbe',
  icon: 'App-Symbol',
  darkMode: 'Dunkelmodus',
  trueBlack: 'Reines Schwarz',
  trueBlackHint: 'Tiefschwarzer Hintergrund für OLED-Displays',
  names: {
    mint: 'Minze',
    honey: 'Honig',
    sky: 'Himmel',
    lilac: 'Flieder',
    rose: 'Rosé',
    clay: 'Terra',
    night: 'Nacht',
    paper: 'Papier',
  },
  themeLabel: 'Farbe {{name}}',
  iconLabel: 'Symbol {{name}}',
  preview: 'Vorschau von {{name}}',
  applyWithPlus: '{{name}} mit Plus verwenden',
  reset: 'Zurück zu {{name}}',
  matchingIcon: { question: 'Passendes App-Symbol dazu?', accept: 'Ja', acceptLabel: 'Ja, Symbol {{name}} verwenden' },
  iconRefused: 'Dein Gerät hat das Symbol nicht geändert. Versuch es noch einmal oder starte es vorher neu.',
  iconMayCloseApp:
    'Android schließt Rondo beim Wechsel des Symbols möglicherweise. Eventuell musst du Rondo danach wieder zum Startbildschirm hinzufügen.',
  lapsed: {
    title: 'Plus ist abgelaufen',
    message: 'Farbe und Symbol bleiben. Ohne Plus kannst du nur zu Minze zurückwechseln.',
  },
  samples: {
    section: 'Heute',
    plants: { title: 'Pflanzen gießen', facts: '08:00 · Alle 4 Tage' },
    filter: { title: 'Filter wechseln', facts: '09:00 · Alle 3 Monate' },
  },
};
