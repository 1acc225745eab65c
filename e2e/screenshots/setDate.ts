import type { Page } from 'playwright-core';

/** Advances the clock and dismisses the notifications that this delivers. */
export function setDate(page: Page, date: string) {
  return page.evaluate(async (newDate) => {
    rondoDev.fakes.clock.setLocalTime(newDate);
    await rondoDev.refreshApp();
    rondoDev.fakes.notifier.state.setState({ delivered: [] });
  }, date);
}
