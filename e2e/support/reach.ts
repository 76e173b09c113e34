import type { Locator } from 'playwright-core';

/** Whether a thumb would reach it as the screen stands: not scrolled away, and under nothing. */
export async function isWithinReach(target: Locator): Promise<boolean> {
  return target.evaluateAll((elements) =>
    elements.some((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    }),
  );
}
