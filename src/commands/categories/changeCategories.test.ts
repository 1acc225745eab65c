import { deleteCategory, saveCategory } from './changeCategories';
import { launchTestApp, startTestApp } from '../../../test/testApp';
import { sortByOrder } from '../../domain/list';
import { saveAsTemplate } from '../templates/saveAsTemplate';

test('a new category comes last', async () => {
  const { context } = await startTestApp();

  await saveCategory(context, { name: 'School', color: 'violet', icon: 'school' });

  expect(sortByOrder(context.store.getState().categories.values()).at(-1)).toMatchObject({
    name: 'School',
    icon: 'school',
  });
});

test.each(['category-garden', null])(
  'deleting a category moves its reminders and templates to %s',
  async (targetId) => {
    const app = await startTestApp();
    const reminderId = await app.addReminder({ categoryId: 'category-home' });
    await saveAsTemplate(app.context, reminderId);

    await deleteCategory(app.context, 'category-home', targetId);

    expect(app.getReminder(reminderId)).toMatchObject({ categoryId: targetId, state: 'active' });
    expect([...app.context.store.getState().templates.values()]).toMatchObject([{ categoryId: targetId }]);
  },
);

test('a deleted built-in category stays deleted after a relaunch', async () => {
  const app = await startTestApp();
  await deleteCategory(app.context, 'category-pets', null);

  await app.stop();
  const { context } = await launchTestApp(app.services);

  expect(context.store.getState().categories.has('category-pets')).toBe(false);
});
