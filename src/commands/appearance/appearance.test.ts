import { changeAppIcon, changeColorTheme } from './appearance';
import { lapsePlus } from '../../../test/plus';
import { launchTestApp, startTestApp, type TestApp } from '../../../test/testApp';

const PLUS_REQUIRED = { code: 'plusRequired' };

async function getAppearance({ context, services }: TestApp) {
  return { theme: context.store.getState().settings.colorTheme, icon: await services.appIcon.getIconName() };
}

it('keeps the theme across a relaunch', async () => {
  const app = await startTestApp({ hasPlus: true });
  await changeColorTheme(app.context, 'sky');
  await app.stop();

  expect(await getAppearance(await launchTestApp(app.services))).toMatchObject({ theme: 'sky' });
});

it('refuses a theme without Plus', async () => {
  const app = await startTestApp();

  await expect(changeColorTheme(app.context, 'sky')).rejects.toMatchObject(PLUS_REQUIRED);
});

it('refuses an icon without Plus', async () => {
  const app = await startTestApp();

  await expect(changeAppIcon(app.context, 'night')).rejects.toMatchObject(PLUS_REQUIRED);
});

it('reports an icon that the system refused', async () => {
  const app = await startTestApp({ hasPlus: true });
  app.services.appIcon.state.setState({ isRefusing: true });

  expect(await changeAppIcon(app.context, 'night')).toBe('refused');
});

it('reports a change that the system made in spite of an error', async () => {
  const app = await startTestApp({ hasPlus: true });
  app.services.appIcon.state.setState({ name: 'night', isRefusing: true });

  expect(await changeAppIcon(app.context, 'night')).toBe('changed');
});

describe('after a lapse', () => {
  async function startLapsedApp() {
    const app = await startTestApp({ hasPlus: true });
    await changeColorTheme(app.context, 'rose');
    await changeAppIcon(app.context, 'night');
    await lapsePlus(app);
    return app;
  }

  it('keeps the theme and the icon', async () => {
    expect(await getAppearance(await startLapsedApp())).toEqual({ theme: 'rose', icon: 'night' });
  });

  it('allows a reset of both', async () => {
    const app = await startLapsedApp();

    await changeColorTheme(app.context, 'mint');
    await changeAppIcon(app.context, 'mint');

    expect(await getAppearance(app)).toEqual({ theme: 'mint', icon: 'mint' });
  });

  it('refuses another theme or icon', async () => {
    const app = await startLapsedApp();

    await expect(changeColorTheme(app.context, 'sky')).rejects.toMatchObject(PLUS_REQUIRED);
    await expect(changeAppIcon(app.context, 'sky')).rejects.toMatchObject(PLUS_REQUIRED);
  });
});
