import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  genericTitle: 'Du hast eine Erinnerung',
  summaryTitle: 'Einige Erinnerungen sind überfällig',
  summaryBody: 'Öffne Rondo, um sie nachzuholen.',
  openAppNotice: 'Öffne Rondo, damit deine Erinnerungen weiter ankommen.',
  actions: {
    done: 'Erledigt',
    snooze: 'Morgen erinnern',
  },
  body: {
    gift: 'Zeit für ein Geschenk. Der Geburtstag ist am {{date}}',
    overdue: 'Fällig seit {{date}}',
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
    allow: 'Einschalten',
  },
};
