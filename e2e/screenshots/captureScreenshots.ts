// Usage: npm run screenshots -- [--scene <prefix>]... [--variant <name>]... [--skip-build]
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Page } from 'playwright-core';

import { i18n } from '../../src/i18n/i18n';
import { buildPreview, startPreview, type Preview } from '../preview';
import { auditControls } from './auditControls';
import { emulateFontScale } from './emulateFontScale';
import { purchasePlus } from './purchasePlus';
import type { Scene, SceneTools } from './scene';
import { VARIANTS, type Variant } from './variants';

const SETTLE_MS = 600;

async function loadScenes(): Promise<Scene[]> {
  const directory = path.join(__dirname, 'scenes');
  const modules = await Promise.all(readdirSync(directory).map((fileName) => import(path.join(directory, fileName))));
  return modules.flatMap((module) => module.scenes);
}

async function emulateSafeArea(page: Page, { width }: Variant) {
  const session = await page.context().newCDPSession(page);
  const insets = width === 390 ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 };
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

async function prepareData(page: Page, scene: Scene) {
  if (scene.start === 'freshInstall') return;
  await page.evaluate(async (hasDemoData) => {
    rondoDev.fakes.notifier.state.setState({ permission: 'granted' });
    await rondoDev.updateSettings({ hasCompletedOnboarding: true });
    if (hasDemoData) await rondoDev.loadDemoData();
  }, scene.start !== 'empty');
  if (scene.hasPlus) await purchasePlus(page);
}

function createTools(page: Page, variant: Variant, filePrefix: string): SceneTools {
  const t = i18n.getFixedT(variant.language);
  const tap: SceneTools['tap'] = (name, role = 'button') => page.getByRole(role, { name }).first().click();
  return {
    page,
    t,
    tap,
    async openSettings() {
      await tap(t('common.tabs.More'), 'tab');
      await tap(t('settings.title'));
    },
    async scrollToEnd() {
      if (variant.fontScale) await emulateFontScale(page, variant.fontScale);
      await page.mouse.move(variant.width / 2, variant.height / 2);
      await page.mouse.wheel(0, 10_000);
    },
    async capture(name) {
      await page.waitForTimeout(SETTLE_MS / 2);
      if (variant.fontScale) await emulateFontScale(page, variant.fontScale);
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `${filePrefix}-${name}.png` });
      for (const finding of await auditControls(page)) console.warn(`${filePrefix}-${name}: ${finding}`);
    },
  };
}

function reportPageError(scene: Scene, message: string) {
  if (scene.expectedErrors?.test(message)) return;
  console.error(`${scene.name}: ${message}`);
  process.exitCode = 1;
}

async function captureScene(preview: Preview, scene: Scene, variantName: string) {
  const variant = VARIANTS[variantName];
  const { width, height, language, colorScheme } = variant;
  const options = {
    viewport: { width, height },
    deviceScaleFactor: 2,
    colorScheme,
    locale: language === 'de' ? 'de-DE' : 'en-GB',
  };
  const page = await preview.openPage(options, (newPage) => emulateSafeArea(newPage, variant));
  page.on('pageerror', (error) => reportPageError(scene, error.stack ?? error.message));
  page.on('console', (message) => message.type() === 'error' && reportPageError(scene, message.text()));
  const tools = createTools(page, variant, `output/screenshots/${variantName}/${scene.name}`);
  try {
    await prepareData(page, scene);
    await scene.run(tools);
  } catch (error) {
    console.error(`Scene ${scene.name} failed in variant ${variantName}:`, error.message);
    await tools.capture('failure');
    process.exitCode = 1;
  }
  await page.context().close();
}

async function main() {
  const options = {
    scene: { type: 'string', multiple: true },
    variant: { type: 'string', multiple: true },
    'skip-build': { type: 'boolean' },
  } as const;
  const { values } = parseArgs({ options });
  const scenes = (await loadScenes()).filter(({ name }) =>
    (values.scene ?? ['']).some((prefix) => name.startsWith(prefix)),
  );
  if (!values['skip-build']) buildPreview();
  const preview = await startPreview();
  for (const variantName of values.variant ?? Object.keys(VARIANTS)) {
    for (const scene of scenes) await captureScene(preview, scene, variantName);
  }
  await preview.close();
  console.log('Screenshots are in output/screenshots');
}

void main();
