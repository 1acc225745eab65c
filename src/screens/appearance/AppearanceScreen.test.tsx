import { screen } from '@testing-library/react-native';

import { press, pressButton, renderApp, renderScreens, toggleSwitch } from '../../../test/renderApp';
import { startTestApp, type TestApp, type TestOptions } from '../../../test/testApp';

async function openAppearance(options?: TestOptions, arrange?: (app: TestApp) => void) {
  const app = await startTestApp(options);
  arrange?.(app);
  await renderScreens(app);
  await press('tab', 'More');
  await pressButton('Settings');
  await pressButton(/^Appearance/);
  return app;
}

function getSystemTheme(app: TestApp) {
  return app.services.systemAppearance.theme;
}

it('hides the splash screen only after the stored theme is applied', async () => {
  const app = await renderApp({ hasPlus: true, settings: { colorTheme: 'sky', themeMode: 'dark' } });

  expect(app.services.systemAppearance.themeAtSplashEnd).toMatchObject({ colorTheme: 'sky', colorScheme: 'dark' });
});

it('hides the splash screen although the system refuses the theme', async () => {
  const app = await startTestApp();
  jest.spyOn(app.services.systemAppearance, 'applyTheme').mockRejectedValue(new Error('no activity'));

  await renderScreens(app);

  expect(app.services.systemAppearance.themeAtSplashEnd).toBeNull();
});

describe('without Plus', () => {
  it('applies dark mode and true black', async () => {
    const app = await openAppearance();

    await press('radio', 'Dark');
    await toggleSwitch('True black');

    expect(getSystemTheme(app)).toMatchObject({ themeMode: 'dark', backgroundColor: '#000000' });
  });

  it('shows a theme in the preview only', async () => {
    const app = await openAppearance();

    await press('radio', 'Honey theme');

    expect(screen.getByRole('img', { name: 'Preview of Honey' })).toBeOnTheScreen();
    expect(getSystemTheme(app).colorTheme).toBe('mint');
  });

  it('applies the previewed theme after a purchase', async () => {
    const app = await openAppearance();
    await press('radio', 'Honey theme');

    await pressButton('Use Honey with Plus');
    await pressButton('Start 14 days free');

    await screen.findByRole('button', { name: 'Use the Honey icon' });
    expect(getSystemTheme(app).colorTheme).toBe('honey');
  });

  it('opens the paywall for an icon', async () => {
    await openAppearance();

    await press('radio', 'Night icon');

    expect(screen.getByRole('heading', { name: 'Colour themes and app icons' })).toBeOnTheScreen();
  });

  it('lets a lapsed user go back to Mint', async () => {
    const app = await openAppearance({ settings: { hasHadPlus: true, colorTheme: 'rose' } });
    expect(screen.getByText('Plus has ended')).toBeOnTheScreen();

    await press('radio', 'Mint theme');
    await pressButton('Go back to Mint');

    expect(getSystemTheme(app).colorTheme).toBe('mint');
  });
});

describe('with Plus', () => {
  it('applies a theme at once', async () => {
    const app = await openAppearance({ hasPlus: true });

    await press('radio', 'Lilac theme');

    expect(getSystemTheme(app).colorTheme).toBe('lilac');
  });

  it('offers the matching icon', async () => {
    await openAppearance({ hasPlus: true });
    await press('radio', 'Lilac theme');

    await pressButton('Use the Lilac icon');

    expect(screen.getByRole('radio', { name: 'Lilac icon' })).toBeChecked();
  });

  it('shows the icon that the system reports', async () => {
    await openAppearance({ hasPlus: true }, ({ services }) => services.appIcon.state.setState({ name: 'paper' }));

    expect(screen.getByRole('radio', { name: 'Paper icon' })).toBeChecked();
  });

  it('explains a refused icon and keeps the current one selected', async () => {
    await openAppearance({ hasPlus: true }, ({ services }) => services.appIcon.state.setState({ isRefusing: true }));

    await press('radio', 'Night icon');

    expect(screen.getByRole('alert')).toHaveTextContent(/didn’t change the icon/);
    expect(screen.getByRole('radio', { name: 'Mint icon' })).toBeChecked();
  });
});
