import type { home as english } from '../en/home';

export const home: typeof english = {
  toDo_one: '{{count}} offen',
  toDo_other: '{{count}} offen',
  allDone: 'nichts fällig',
  allLists: 'Alle',
  sections: {
    overdue: 'Überfällig',
    today: 'Heute',
    next7Days: 'Nächste 7 Tage',
    later: 'Später',
    inactive: 'Pausiert und archiviert',
  },
  searchPlaceholder: 'Titel, Notizen oder Kategorie',
  empty: {
    title: 'Noch keine Erinnerungen',
    message: 'Trag die kleinen Aufgaben ein, die immer wiederkehren. Rondo behält sie im Blick.',
    action: 'Erste Erinnerung anlegen',
  },
  clear: {
    title: 'Nichts steht an',
    action: 'Neue Erinnerung',
    message: 'Neue Erinnerungen erscheinen hier, nach Fälligkeit sortiert.',
  },
  noResults: {
    title: 'Keine Treffer',
    message: 'Versuch es mit einem kürzeren Wort oder such in allen Listen.',
  },
};
