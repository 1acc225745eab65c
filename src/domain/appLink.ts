import { MAX_TITLE_LENGTH } from './reminder';

export const ADD_URL = 'rondo://add';

export type AppLink =
  { screen: 'Home' } | { screen: 'ReminderDetail'; reminderId: string } | { screen: 'ReminderEditor'; title: string };

const LINK_PATTERN = /^rondo:\/\/([a-z]+)(?:\/([^/?#]*))?\/?(?:\?([^#]*))?(?:#.*)?$/i;

export function createReminderUrl(reminderId: string): string {
  return `rondo://reminder/${encodeURIComponent(reminderId)}`;
}

function decodeComponent(component: string): string {
  try {
    return decodeURIComponent(component);
  } catch {
    // A stray percent sign is kept as written.
    return component;
  }
}

function parseTitle(query: string): string {
  const encodedTitle = /(?:^|&)title=([^&]*)/.exec(query)?.[1] ?? '';
  const title = decodeComponent(encodedTitle.replaceAll('+', ' ')).replace(/\s+/g, ' ').trim();
  return [...title].slice(0, MAX_TITLE_LENGTH).join('');
}

/** Any app can send a link, so a link only opens a screen. Returns `null` for other URLs, invitations included. */
export function parseAppLink(url: string): AppLink | null {
  const [, host = '', path = '', query = ''] = LINK_PATTERN.exec(url) ?? [];
  switch (host.toLowerCase()) {
    case 'home':
      return { screen: 'Home' };
    case 'add':
      return { screen: 'ReminderEditor', title: parseTitle(query) };
    case 'reminder':
      return path ? { screen: 'ReminderDetail', reminderId: decodeComponent(path) } : null;
    default:
      return null;
  }
}
