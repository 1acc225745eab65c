import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import type { Page } from 'playwright-core';

import { buildPreview, startPreview, type Preview } from './preview';

const DESKTOP = { viewport: { width: 1280, height: 900 } };

let preview: Preview;

before(async () => {
  buildPreview();
  preview = await startPreview();
});

after(() => preview.close());

function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('main').getByRole('button', { name, exact: true }).click();
}

async function completeOnboarding(page: Page) {
  for (const name of ['Get started', 'Allow notifications', 'Continue', 'Not now']) await tapButton(page, name);
}

function deliverNotification(page: Page, localTime: string) {
  return page.getByRole('listitem').filter({ hasText: localTime }).getByRole('button', { name: 'Deliver' }).click();
}

async function swipeRow(page: Page, name: RegExp, distance: number) {
  const { x, y, width, height } = await page.getByRole('button', { name }).boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

async function openDemoHome() {
  const page = await preview.openPage(DESKTOP);
  await completeOnboarding(page);
  await page.getByRole('button', { name: 'Load demo data' }).click();
  return page;
}

test('a reminder is created, snoozed and completed from its notifications, and survives a reload', async () => {
  const page = await preview.openPage(DESKTOP);
  await completeOnboarding(page);
  await tapButton(page, 'Add first reminder');
  await page.getByLabel('Title', { exact: true }).fill('Filter');
  await tapButton(page, /^Repeat,/);
  await page.getByLabel('Interval', { exact: true }).fill('3');
  await tapButton(page, 'Save');

  await deliverNotification(page, '2027-01-11 09:00');
  await tapButton(page, 'Remind tomorrow');
  await deliverNotification(page, '2027-01-12 09:00');
  await tapButton(page, 'Done');
  await page.getByText(/^Monday,?\s12\sApril$/).waitFor();
  await page.reload();

  const row = page.getByRole('button', { name: /^Filter,/ });
  assert.equal(await row.getAttribute('aria-label'), 'Filter, 12 April, Every 3 months');
});

test('swiping a row to the right completes it', async () => {
  const page = await openDemoHome();

  await swipeRow(page, /^Descale the kettle/, 160);

  assert.equal(await page.getByRole('alert').textContent(), 'Done. Next on 22\u00A0February');
});

test('swiping a row to the left offers Pause', async () => {
  const page = await openDemoHome();
  await swipeRow(page, /^Descale the kettle/, -220);

  await page.getByText('Pause', { exact: true }).first().click();

  assert.equal(await page.getByRole('alert').textContent(), 'Paused');
});
