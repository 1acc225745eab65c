import { createReminderUrl, parseAppLink } from './appLink';

test.each([
  ['rondo://home', { screen: 'Home' }],
  ['RONDO://Home/', { screen: 'Home' }],
  ['rondo://add', { screen: 'ReminderEditor', title: '' }],
  ['rondo://add?source=x&title=Bins+%C3%BCber%0Anight', { screen: 'ReminderEditor', title: 'Bins über night' }],
  ['rondo://add?title=100%', { screen: 'ReminderEditor', title: '100%' }],
  ['rondo://reminder/abc-1', { screen: 'ReminderDetail', reminderId: 'abc-1' }],
])('parses %s', (url, expected) => {
  expect(parseAppLink(url)).toEqual(expected);
});

test.each(['', 'rondo://', 'rondo://reminder', 'rondo://join/abc#key', 'other://add'])('ignores "%s"', (url) => {
  expect(parseAppLink(url)).toBeNull();
});

test('cuts a title to 120 characters without splitting an emoji', () => {
  const url = `rondo://add?title=${encodeURIComponent('🌱'.repeat(200))}`;

  expect(parseAppLink(url)).toEqual({ screen: 'ReminderEditor', title: '🌱'.repeat(120) });
});

test('a reminder URL keeps an identifier with reserved characters', () => {
  expect(parseAppLink(createReminderUrl('a/b?c'))).toEqual({ screen: 'ReminderDetail', reminderId: 'a/b?c' });
});
