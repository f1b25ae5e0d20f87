import type { Page } from '@playwright/test';
import { expect, test } from './testing/test';
import { tours } from './testing/tours';

/** The words and controls that stick out of the window or are cut short. Favorites are a strip that scrolls sideways. */
const clipped = (page: Page) =>
  page.evaluate(() => {
    const isInStrip = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || isInStrip(element.parentElement));
    return [...document.querySelectorAll('[dir=auto], button, input, textarea')]
      .filter((element) => element.checkVisibility() && !isInStrip(element))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const isCut = element.matches('div, h1, h2') && element.scrollWidth > element.clientWidth + 1;
        return left < 0 || right > innerWidth || isCut;
      })
      .map((element) => element.ariaLabel ?? element.textContent);
  });

test.use({ viewport: { width: 320, height: 568 } });

for (const [name, walk] of Object.entries(tours)) {
  test(`${name}: every screen passes axe and fits 320 wide`, ({ lifter, page }) =>
    walk(lifter, (screen) =>
      test.step(screen, async () => {
        await lifter.expectAccessible();
        expect(await clipped(page)).toEqual([]);
      }),
    ));
}
