export const home = {
  toDo_one: '{{count}} to do',
  toDo_other: '{{count}} to do',
  allDone: 'nothing due',
  allLists: 'All',
  sections: {
    overdue: 'Overdue',
    today: 'Today',
    next7Days: 'Next 7 days',
    later: 'Later',
    inactive: 'Paused and archived',
  },
  searchPlaceholder: 'Title, notes or category',
  empty: {
    title: 'Nothing to remember yet',
    message: 'Add the small jobs that come round again. Rondo keeps count.',
    action: 'Add first reminder',
  },
  clear: {
    title: 'Nothing coming up',
    action: 'New reminder',
    message: 'New reminders appear here, sorted by when they are due.',
  },
  noResults: {
    title: 'No matches',
    message: 'Try a shorter word, or look in all lists.',
  },
};
