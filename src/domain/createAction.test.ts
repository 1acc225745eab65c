import fc from 'fast-check';

import { buildSpokenDraft } from './createAction';
import { validateDraft } from './reminder';
import { TODAY } from '../../test/builders';

test('a text without a schedule becomes a one-off that is due today', () => {
  expect(buildSpokenDraft('Call the plumber', 'en', TODAY)).toMatchObject({
    title: 'Call the plumber',
    schedule: { scheduleType: 'once', anchorDate: TODAY },
  });
});

test('a text of schedule words only keeps them as its title', () => {
  expect(buildSpokenDraft('every 3 months', 'en', TODAY).title).toBe('every 3 months');
});

test('a German text is understood when the app is in English', () => {
  expect(buildSpokenDraft('Filter wechseln alle 3 Monate', 'en', TODAY)).toMatchObject({
    title: 'Filter wechseln',
    schedule: { scheduleType: 'everyNMonths', interval: 3 },
  });
});

test('a title that is too long is shortened and the whole text is kept in the notes', () => {
  const text = 'Clean the gutter '.repeat(20).trim();

  expect(buildSpokenDraft(text, 'en', TODAY)).toMatchObject({ title: `${text.slice(0, 119)}…`, notes: text });
});

test('every text that is not blank gives a valid draft', () => {
  const word = fc.oneof(
    fc.constantFrom('remind me to', 'every', '0', '3', '9999', 'days', 'months', 'until', 'yesterday', 'at', '25:00'),
    fc.string({ unit: 'grapheme', maxLength: 60 }),
  );
  const text = fc.array(word, { minLength: 1 }).map((words) => words.join(' '));

  fc.assert(
    fc.property(text, (spokenText) => {
      fc.pre(spokenText.trim() !== '');
      expect(validateDraft(buildSpokenDraft(spokenText, 'en', TODAY))).toEqual({});
    }),
    { seed: 7, numRuns: 200 },
  );
});
