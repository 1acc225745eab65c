import type { Page } from 'playwright-core';

export function purchasePlus(page: Page) {
  return page.evaluate(async () => {
    rondoDev.fakes.billing.state.setState({ plan: 'lifetime' });
    await rondoDev.refreshApp();
  });
}

export function lapsePlus(page: Page) {
  return page.evaluate(async () => {
    rondoDev.fakes.billing.lapse();
    await rondoDev.refreshApp();
  });
}
