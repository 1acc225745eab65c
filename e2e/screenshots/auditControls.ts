import type { Page } from 'playwright-core';

/** Seven day columns on a 320-point screen leave 44 points less rounding. */
const MIN_TARGET_SIZE = 43;

/** Lists the app's visible controls that have no accessible name or too small a touch target. */
export function auditControls(page: Page): Promise<string[]> {
  return page.evaluate((minSize) => {
    const selector = ['button', 'checkbox', 'radio', 'tab'].map((role) => `main [role="${role}"]`).join(', ');
    return [...document.querySelectorAll<HTMLElement>(selector)].flatMap((control) => {
      const { offsetWidth: width, offsetHeight: height } = control;
      if (width === 0 || control.closest('[aria-hidden="true"]')) return [];
      // Icon glyphs are private-use characters and name nothing.
      const name = control.getAttribute('aria-label') ?? control.innerText.replace(/[\uE000-\uF8FF]/g, '').trim();
      if (!name) return [`A ${control.role} has no name`];
      return Math.min(width, height) < minSize ? [`"${name}" is ${width} × ${height}`] : [];
    });
  }, MIN_TARGET_SIZE);
}
