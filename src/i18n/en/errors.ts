export const errors = {
  unknown: 'That didn’t work, and nothing was changed. Please try again.',
  plusRequired: 'This needs Rondo Plus.',
  reminderMissing: 'This reminder no longer exists.',
  reminderInactive: 'This reminder is not active. Resume or restore it first.',
  futureDate: 'That day is still to come. Pick today or an earlier day.',
  invalidInput: 'Something you entered isn’t valid. Please check it.',
  sharedListReadOnly: 'This shared list takes no new reminders without Plus. Pick another list.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your reminders are safe and will still ring.',
  crashAction: 'Back to Home',
};
