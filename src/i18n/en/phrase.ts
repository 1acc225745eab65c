export const phrase = {
  suggestion: {
    apply: 'Use',
    label: 'Use schedule: {{schedule}}',
    newTitle: 'Title: “{{title}}”',
  },
  dictation: {
    open: 'Dictate',
    title: 'Dictate a reminder',
    starting: 'Starting…',
    listening: 'Listening…',
    example: 'For example: “Change the filter every three months”',
    privacy: 'Recognised on this device. Nothing is recorded or sent.',
    stop: 'Stop',
    heard: '“{{transcript}}”',
    fields: { title: 'Title', repeat: 'Repeat', due: 'Due', firstDue: 'First due', time: 'Time' },
    noSchedule: 'No date was heard, so the schedule stays as it is.',
    apply: 'Use this',
    repeat: 'Say it again',
    typeInstead: 'Type instead',
    failures: {
      silence: {
        title: 'Nothing was heard',
        message: 'Hold the phone closer and start speaking when it says “Listening”.',
      },
      denied: {
        title: 'Dictation is not allowed',
        message: 'Allow Rondo to use the microphone and speech recognition in Settings.',
      },
      unavailable: {
        title: 'Not available on this device',
        message:
          'This device can’t recognise English offline, and Rondo never sends your voice to a server. Downloading the language for dictation in your device’s settings may help.',
      },
      failed: {
        title: 'Dictation stopped',
        message: 'Another app or a call may be using the microphone.',
      },
    },
  },
};
