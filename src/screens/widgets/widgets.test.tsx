import { screen } from '@testing-library/react-native';

import { press, pressButton, renderApp, renderScreens, runAndSettle } from '../../../test/renderApp';
import { startTestApp } from '../../../test/testApp';

async function openSettingsPage(name: string) {
  await press('tab', 'More');
  await pressButton('Settings');
  await pressButton(name);
}

describe('the Widgets page', () => {
  test.each([
    ['Small', 1],
    ['Medium', 3],
    ['Large', 6],
  ])('the %s preview shows %i of 7 reminders', async (sizeLabel, expectedCount) => {
    const app = await startTestApp();
    for (let index = 0; index < 7; index += 1) await app.addReminder({ title: `Job ${index}` });
    await renderScreens(app);
    await openSettingsPage('Widgets');

    await press('radio', sizeLabel);

    expect(screen.getAllByRole('button', { name: /^Mark “Job/ })).toHaveLength(expectedCount);
  });

  test('a tick in the preview completes the reminder', async () => {
    const app = await startTestApp();
    await app.addReminder();
    await renderScreens(app);
    await openSettingsPage('Widgets');

    await pressButton('Mark “Filter” as done');

    expect(screen.getByText('All done')).toBeOnTheScreen();
  });

  test('a launcher that can pin widgets is asked for the selected size', async () => {
    const { widgetHost } = (await renderApp()).services;
    widgetHost.state.setState({ canPinWidget: true });
    await openSettingsPage('Widgets');
    await press('radio', 'Large');

    await pressButton('Add to home screen');

    expect(widgetHost.state.getState().pinnedSizes).toEqual(['large']);
  });
});

test.each([
  { hasPlus: false, expectedCount: 1 },
  { hasPlus: true, expectedCount: 0 },
])(
  'the Assistant page has $expectedCount Plus buttons when hasPlus is $hasPlus',
  async ({ hasPlus, expectedCount }) => {
    await renderApp({ hasPlus });

    await openSettingsPage('Voice assistant');

    expect(screen.queryAllByRole('button', { name: 'Get it with Rondo Plus' })).toHaveLength(expectedCount);
  },
);

test('a link with a title fills the Editor', async () => {
  const { services } = await renderApp();

  await runAndSettle(() => services.links.emitUrl('rondo://add?title=Oil%20the%20chain'));

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Oil the chain');
});
