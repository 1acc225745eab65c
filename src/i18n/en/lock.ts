export const lock = {
  title: 'Rondo is locked',
  message: 'Your reminders are hidden, and still ring on time.',
  unlock: 'Unlock',
  methods: {
    face: 'Use face unlock or your passcode',
    fingerprint: 'Use your fingerprint or your passcode',
    passcode: 'Use your device passcode',
    none: 'This device has no passcode',
  },
  failed: 'Rondo couldn’t confirm that it’s you. Please try again.',
  prompts: {
    unlock: 'Unlock Rondo',
    enable: 'Turn on app lock',
    disable: 'Turn off app lock',
  },
  setting: 'App lock',
  settingOff: 'Ask for your face, fingerprint or passcode each time Rondo opens',
  settingOn: 'Locks as soon as you leave. Widgets show no titles',
  needsPasscode: 'App lock needs a device passcode. Set one in your phone’s settings first.',
};
