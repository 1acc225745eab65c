import { BUILT_IN_TEMPLATES } from './builtInTemplates';
import { BUILT_IN_CATEGORIES } from './category';
import { createEmptyDraft, validateDraft } from './reminder';
import { getTemplateFields } from './template';

function getFields(templateId: string, today: string) {
  return getTemplateFields({ ...BUILT_IN_TEMPLATES.find(({ id }) => id === templateId), title: 'Title' }, today);
}

test('there are at least 40 built-in templates with distinct identifiers', () => {
  const ids = new Set(BUILT_IN_TEMPLATES.map(({ id }) => id));

  expect(ids.size).toBe(BUILT_IN_TEMPLATES.length);
  expect(ids.size).toBeGreaterThanOrEqual(40);
});

test('every built-in category has templates', () => {
  const categoryIds = new Set(BUILT_IN_TEMPLATES.map(({ categoryId }) => categoryId));

  expect(categoryIds).toEqual(new Set(BUILT_IN_CATEGORIES.map(({ id }) => id)));
});

test.each(['2027-01-31', '2027-12-31', '2028-02-29'])('every built-in template gives a valid draft on %s', (today) => {
  for (const { id } of BUILT_IN_TEMPLATES) {
    expect([id, validateDraft({ ...createEmptyDraft(today), ...getFields(id, today) })]).toEqual([id, {}]);
  }
});

test.each([
  ['2027-10-15', '2027-10-15'],
  ['2027-10-16', '2028-10-15'],
])('a seasonal template chosen on %s starts on %s', (today, expected) => {
  expect(getFields('winterTyres', today).schedule.anchorDate).toBe(expected);
});
