export const onboarding = {
  step: 'Step {{current}} of {{total}}',
  welcome: {
    title: 'For everything that comes round again',
    action: 'Get started',
    chores: 'Chores that keep count',
    choresHint: 'Tick one off and Rondo works out the next date.',
    dates: 'Birthdays and contracts',
    datesHint: 'In time for the gift, and in time to cancel.',
    privacy: 'Yours alone',
    privacyHint: 'No account, no tracking. Encrypted on this device.',
  },
  permission: {
    title: 'Get reminded on the right day',
    message: 'Tick a reminder off or put it off until tomorrow, straight from the notification.',
    action: 'Allow notifications',
  },
  lockScreen: {
    title: 'What should your lock screen show?',
    message: 'Anyone near your phone can read it. You can change this in Settings.',
    generic: 'Keep it private',
    titles: 'Show the title',
  },
  exampleTitle: 'Change the water filter',
};
