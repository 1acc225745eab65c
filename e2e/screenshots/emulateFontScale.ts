import type { Page } from 'playwright-core';

/**
 * A browser ignores the system text size, so this scales every text element as a phone would.
 * It reads `maxFontSizeMultiplier` from the element's React fiber, because the DOM does not carry it.
 */
export function emulateFontScale(page: Page, fontScale: number) {
  return page.evaluate((scale) => {
    const elements = [
      ...document.querySelectorAll<HTMLElement>('main [dir="auto"], main span, main input, main textarea'),
    ];
    const updates = elements.flatMap((element) => {
      const style = getComputedStyle(element);
      if (element.dataset.isScaled || style.fontFamily.includes('ionicons')) return [];
      // A span that appears later inherits the size of its already scaled parent.
      const scaledParent = element.parentElement.closest('[data-is-scaled]');
      if (scaledParent && getComputedStyle(scaledParent).fontSize === style.fontSize) return [];
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      for (let depth = 0; fiber && depth < 6 && !fiber.memoizedProps?.maxFontSizeMultiplier; depth += 1)
        fiber = fiber.return;
      const limit = fiber?.memoizedProps?.maxFontSizeMultiplier;
      return limit
        ? [
            {
              element,
              factor: Math.min(scale, limit),
              size: parseFloat(style.fontSize),
              height: parseFloat(style.lineHeight),
            },
          ]
        : [];
    });
    for (const { element, factor, size, height } of updates) {
      element.dataset.isScaled = 'true';
      element.style.fontSize = `${size * factor}px`;
      if (height) element.style.lineHeight = `${height * factor}px`;
    }
  }, fontScale);
}
