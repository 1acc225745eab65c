export const calendar = {
  eventLabels: { birthday: 'Birthday', contract: 'Last day to cancel' },
  access: {
    title: 'Allow calendar access',
    action: 'Allow access',
    deniedTitle: 'Calendar access is off',
    import: 'Rondo looks through your calendars for birthdays, on this device. You choose which to add.',
    sync: 'Rondo can add the next date of each reminder to a calendar that you choose. Nothing is added until you do.',
    importDenied: 'Rondo can’t look for birthdays without it. Allow full calendar access in Settings, then come back.',
    syncDenied: 'Rondo can’t add or update events without it. Allow full calendar access in Settings, then come back.',
  },
  failed: { title: 'Couldn’t read the calendar', message: 'Nothing was changed. Please try again.' },
  sync: {
    subtitle: 'Shows the next date of each reminder as an all-day event.',
    target: 'Add to calendar',
    local: 'Only on this device',
    turnOff: 'Turn off sync',
    offHint: 'Removes Rondo’s events again',
    visibilityTitle: 'Who can see it',
    visibility:
      'Titles and dates leave Rondo’s encryption. The calendar’s provider, people it is shared with and apps with calendar access can read them, even with app lock on. Notes are never added.',
    oneWay:
      'Sync goes one way. Rondo marks its events with ↻ and puts them back if you change or delete them in the calendar.',
    syncing: 'Updating the calendar',
    synced: 'Up to date',
    eventCount_one: '{{count}} event in “{{calendar}}”',
    eventCount_other: '{{count}} events in “{{calendar}}”',
    unavailableTitle: 'The calendar is gone',
    unavailable: 'It was deleted or hidden. Pick another one.',
    failedTitle: 'Couldn’t update the calendar',
    failed: 'Your reminders still ring.',
    noCalendarsTitle: 'No calendar to write to',
    noCalendars: 'Create one in your calendar app, then come back.',
  },
  onboarding: {
    title: 'Bring in your calendar',
    message:
      'Import birthdays in a few taps and, if you like, see reminders in your calendar. Nothing is added until you turn it on.',
    action: 'Allow calendar access',
  },
};
