import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const CONTROLS =
  'input, textarea, button, a, [role=button], [role=radio], [role=checkbox], [role=tab]';

/** No WCAG fault, and every control a thumb wide and inside the screen. */
export const expectAccessible = async (page: Page) => {
  // A control is dimmed for a moment after a tap.
  await expect(page.locator(':active')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  const awkward = await page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter((control) => {
          const { width, height, right } = control.getBoundingClientRect();
          let scroller: Element | null = control;

          while (scroller && getComputedStyle(scroller).overflowX !== 'auto')
            scroller = scroller.parentElement;
          return Math.min(width, height) < 43.5 || (right > innerWidth + 0.5 && !scroller);
        })
        .map((control) => `size: ${control.outerHTML}`)
    );
  const faults = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));

  expect.soft([...faults, ...awkward], page.url()).toEqual([]);
};
