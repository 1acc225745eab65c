import type { trash as english } from '../en/trash';

export const trash: typeof english = {
  paused: {
    title: 'Pausiert',
    subtitle: 'Keine Mitteilungen, bis du sie fortsetzt.',
    emptyTitle: 'Nichts ist pausiert',
    emptyMessage:
      'Verreist oder keine Saison? Wische auf der Startseite über eine Erinnerung und tippe auf „Pausieren“.',
  },
  archived: {
    title: 'Archiv',
    subtitle: 'Abgeschlossen und abgelegt, samt Verlauf.',
    emptyTitle: 'Das Archiv ist leer',
    emptyMessage: 'Einmalige Erinnerungen landen hier, wenn sie erledigt sind. Andere archivierst du über ihr Menü.',
  },
  trashed: {
    title: 'Papierkorb',
    subtitle: 'Wird nach 30 Tagen endgültig gelöscht.',
    emptyTitle: 'Der Papierkorb ist leer',
    emptyMessage: 'Gelöschte Erinnerungen bleiben 30 Tage hier, falls du es dir anders überlegst.',
  },
  sections: { task: 'Erinnerungen', birthday: 'Geburtstage', contract: 'Verträge' },
  daysLeft_zero: 'Letzter Tag',
  daysLeft_one: 'Noch {{count}} Tag',
  daysLeft_other: 'Noch {{count}} Tage',
  lastDone: 'Erledigt am {{date}}',
  resumeLabel: '„{{title}}“ fortsetzen',
  restoreLabel: '„{{title}}“ wiederherstellen',
  menuLabel: 'Weitere Aktionen für „{{title}}“',
  moveToTrash: 'In den Papierkorb legen',
  deletePermanently: 'Endgültig löschen',
  deleted: 'Endgültig gelöscht',
  confirmDelete: {
    title: 'Endgültig löschen?',
    message: 'Verlauf und Anhänge werden mitgelöscht. Das lässt sich nicht rückgängig machen.',
  },
  emptyTrash: 'Papierkorb leeren',
  emptied: 'Papierkorb geleert',
  confirmEmpty: {
    title: 'Papierkorb leeren?',
    message_one: '{{count}} Eintrag wird samt Verlauf und Anhängen endgültig gelöscht.',
    message_other: '{{count}} Einträge werden samt Verlauf und Anhängen endgültig gelöscht.',
  },
};
