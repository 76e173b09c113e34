import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { sizes } from '../../mobile/theme';

const CONTROLS =
  'button, a[href], input:not([type=file]), textarea, [role=button], [role=tab], [role=radio], [role=checkbox]';

async function seriousViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof axe }).axe.run({ resultTypes: ['violations'], preload: false }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0]?.html.replace(/ class="[^"]*"/g, '')} ${nodes[0]?.failureSummary}`,
    );
}

function smallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], least) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < least)
          .map((control) => `target under ${least} points: ${control.ariaLabel ?? control.innerText}`),
      sizes.touch,
    );
}

export async function accessibilityProblems(page: Page): Promise<string[]> {
  return [...(await seriousViolations(page)), ...(await smallTargets(page))];
}
