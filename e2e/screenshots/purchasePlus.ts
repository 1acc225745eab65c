import type { Page } from 'playwright-core';

export function purchasePlus(page: Page) {
  return page.evaluate(() => rondoDev.updateSettings({ plusEntitlement: 'lifetime', hasHadPlus: true }));
}
