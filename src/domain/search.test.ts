import { parseSearchTerms, searchReminders, splitByMatches } from './search';
import { buildReminder } from '../../test/builders';

const CATEGORY_NAMES = new Map([['category-garden', 'Garten']]);
const reminder = buildReminder({ title: 'Gießkanne füllen', notes: 'Beim Café', categoryId: 'category-garden' });

test.each(['FULLEN', 'giesskanne', 'cafe', 'garten', 'garten gieß'])('"%s" matches', (query) => {
  expect(searchReminders([reminder], parseSearchTerms(query), CATEGORY_NAMES)).toEqual([reminder]);
});

test.each(['füllen auto', '.*'])('"%s" does not match', (query) => {
  expect(searchReminders([reminder], parseSearchTerms(query), CATEGORY_NAMES)).toEqual([]);
});

test('a trashed reminder is not found', () => {
  expect(searchReminders([{ ...reminder, state: 'trashed' }], ['cafe'], CATEGORY_NAMES)).toEqual([]);
});

test('a highlight covers the original characters when folding changes the length', () => {
  expect(splitByMatches('Gießkanne füllen', ['full'])).toEqual([
    { text: 'Gießkanne ', isMatch: false },
    { text: 'füll', isMatch: true },
    { text: 'en', isMatch: false },
  ]);
});
