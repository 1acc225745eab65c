export const notifications = {
  genericTitle: 'You have a reminder',
  summaryTitle: 'Some reminders are overdue',
  summaryBody: 'Open Rondo to catch up.',
  openAppNotice: 'Open Rondo so that your reminders keep coming.',
  actions: {
    done: 'Done',
    snooze: 'Remind tomorrow',
  },
  body: {
    gift: 'Time to get a gift. The birthday is on {{date}}',
    overdue: 'Due since {{date}}',
    today: {
      task: 'Due today',
      birthday: 'Birthday today',
      contract: 'Today is the last day to cancel',
    },
    upcoming: {
      task: 'Due on {{date}}',
      birthday: 'Birthday on {{date}}',
      contract: 'Cancel by {{date}}',
    },
  },
  banner: {
    title: 'Notifications are off',
    message: 'Rondo can’t remind you.',
    allow: 'Turn on',
  },
};
