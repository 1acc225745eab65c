import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  genericTitle: 'Du hast eine Erinnerung',
  summaryTitle: 'Einige Erinnerungen sind überfällig',
  summaryBody: 'Öffne Rondo, um sie nachzuholen.',
  openAppNotice: 'Öffne Rondo, damit deine Erinnerungen weiter ankommen.',
  actions: {
    done: 'Erledigt',
    snooze: 'Morgen erinnern',
    stop: 'Stopp',
  },
  channels: {
    reminders: 'Erinnerungen',
    urgent: 'Dringende Erinnerungen',
  },
  body: {
    gift: 'Zeit für ein Geschenk. Der Geburtstag ist am {{date}}',
    past: {
      task: 'Fällig seit {{date}}',
      birthday: 'Der Geburtstag war am {{date}}',
      contract: 'Der letzte Kündigungstag war der {{date}}',
    },
    today: {
      task: 'Heute fällig',
      birthday: 'Hat heute Geburtstag',
      contract: 'Heute ist der letzte Kündigungstag',
    },
    upcoming: {
      task: 'Fällig am {{date}}',
      birthday: 'Geburtstag am {{date}}',
      contract: 'Kündbar bis {{date}}',
    },
  },
  banner: {
    title: 'Mitteilungen sind aus',
    message: 'Rondo kann dich nicht erinnern.',
  },
  test: {
    action: 'Testmitteilung senden',
    sent: 'Test gesendet. Siehst du nichts, prüfe „Fokus“ oder „Nicht stören“.',
    title: 'Mitteilungen funktionieren',
    body: 'So erinnert dich Rondo.',
  },
  health: {
    working: 'Erinnerungen kommen an',
    off: 'Erinnerungen kommen nicht an',
    inexact: 'Erinnerungen können sich verspäten',
    incomplete: 'Einige Erinnerungen kommen nicht an',
  },
  healthValues: {
    working: 'An',
    off: 'Aus',
    inexact: 'Evtl. verspätet',
    incomplete: 'Unvollständig',
  },
  details: {
    off: 'Schalte Mitteilungen ein, damit Rondo dich erinnern kann.',
    incomplete_one: 'Dein Gerät hat eine Mitteilung abgelehnt. Rondo versucht es bei jedem Öffnen erneut.',
    incomplete_other: 'Dein Gerät hat {{count}} Mitteilungen abgelehnt. Rondo versucht es bei jedem Öffnen erneut.',
    coveredUntil:
      'Geplant bis {{date}}. Rondo plant weiter, wenn du die App öffnest oder auf eine Mitteilung reagierst.',
    complete: 'Alles ist geplant, auch wenn Rondo geschlossen ist.',
  },
  permissions: {
    title: 'Berechtigungen',
    allowed: 'Erlaubt',
    turnOn: 'Einschalten',
    actionLabel: '{{name}}: {{action}}',
    notifications: 'Mitteilungen',
    notificationsOn: 'Mit „Erledigt“ und „Morgen erinnern“.',
    notificationsOff: 'Für jede Erinnerung nötig.',
    exact: 'Genaue Uhrzeit',
    exactOn: 'Erinnerungen kommen auf die Minute.',
    exactOff: 'Erlaube „Wecker und Erinnerungen“, sonst kommen sie bis zu eine Stunde später.',
    hibernation: 'Aktiv bleiben',
    hibernationExempt: 'Erinnerungen kommen auch, wenn du Rondo monatelang nicht öffnest.',
    hibernationPossible:
      'Schalte „App-Aktivität bei Nichtnutzung stoppen“ aus, sonst bleiben Erinnerungen nach einigen Monaten ohne Nutzung aus.',
    urgent: 'Trotz „Lautlos“ klingeln',
  },
  urgentModes: {
    alarm: 'Dringende Erinnerungen klingeln wie ein Wecker.',
    alarmChannel:
      'Dringende Erinnerungen klingeln in Weckerlautstärke. Samsung-Geräte bleiben bei „Lautlos“ trotzdem stumm.',
    critical: 'Dringende Erinnerungen ertönen als kritische Hinweise.',
    timeSensitive: 'Dringende Erinnerungen kommen als dringliche Mitteilung, bei „Lautlos“ ohne Ton.',
  },
  urgentNotice: {
    title: 'Kein Ton bei „Lautlos“',
    needsPermission: 'Rondo braucht deine Erlaubnis zum Klingeln.',
    unsupported: 'Dieses Gerät lässt Rondo dann nicht klingeln. Die Mitteilung kommt trotzdem.',
  },
  upcoming: {
    title: 'Als Nächstes',
    empty: 'Nichts geplant. Mitteilungen erscheinen hier, sobald eine Erinnerung ansteht.',
    time: '{{day}}, {{time}}',
    kinds: {
      task: 'Fällig',
      birthday: 'Geburtstag',
      contract: 'Letzter Kündigungstag',
      early: 'Vorab',
      gift: 'Geschenk',
      snooze: 'Aufgeschoben',
      nag: 'Nachhaken',
      summary: 'Falls etwas überfällig ist',
    },
  },
  summary: {
    title: 'Überfälliges',
    label: 'Wochenübersicht',
    hint: 'Eine Mitteilung am Samstagvormittag, solange etwas überfällig ist.',
  },
};
