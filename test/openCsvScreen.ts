import { press, pressButton, renderScreens } from './renderApp';
import type { TestApp } from './testApp';

export async function openCsvScreen(app: TestApp) {
  await renderScreens(app);
  await press('tab', 'More');
  await pressButton('Settings');
  await pressButton('CSV export and import');
}
