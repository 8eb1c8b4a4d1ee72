import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { PHONE_VIEWPORT, TABLET_VIEWPORT } from '../support/fixtures';

const OUTPUT_DIRECTORY = 'build/screenshots';

/** Text layout takes a few frames to settle after a resize. */
const SETTLE_FRAME_COUNT = 20;

const PHONE = { viewports: [{ width: 360, height: 640 }, PHONE_VIEWPORT], minTargetSize: 48 };
const TABLET = {
  viewports: [
    { width: 960, height: 600 },
    { width: 1024, height: 768 },
    { width: 800, height: 1280 },
    TABLET_VIEWPORT,
  ],
  minTargetSize: 96,
};

const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast-enhanced',
  'color-contrast',
  'label',
  'role-img-alt',
];

async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index += 1) await new Promise(requestAnimationFrame);
  }, SETTLE_FRAME_COUNT);
}

async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).withRules(AXE_RULES).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(-120)}`),
  );
}

/** Lists the controls that are too small to tap, or cut off on a screen that cannot scroll. */
function findTargetViolations(page: Page, minSize: number, canScroll: boolean): Promise<string[]> {
  return page.locator('[role=button]:visible').evaluateAll(
    (buttons, limits) =>
      buttons.flatMap((button) => {
        const { width, height, right, bottom } = button.getBoundingClientRect();
        const label = button.getAttribute('aria-label');
        if (Math.round(Math.min(width, height)) < limits.minSize) {
          return [`too small: ${label} is ${Math.round(width)}x${Math.round(height)}`];
        }
        const isClipped = right > innerWidth + 1 || bottom > innerHeight + 1;
        return isClipped && !limits.canScroll ? [`clipped: ${label}`] : [];
      }),
    { minSize, canScroll },
  );
}

/** Saves the page at each size of its kind of device, and checks labels, contrast and targets. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const isPhone = page.viewportSize()?.width === PHONE_VIEWPORT.width;
  const { viewports, minTargetSize } = isPhone ? PHONE : TABLET;
  for (const viewport of viewports) {
    const fileName = `${isPhone ? 'phone' : 'tablet'}-${name}-${viewport.width}x${viewport.height}`;
    await page.setViewportSize(viewport);
    await waitForLayout(page);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.png` });
    expect.soft(await findTargetViolations(page, minTargetSize, isPhone), fileName).toEqual([]);
  }
  expect.soft(await findAxeViolations(page), name).toEqual([]);
}
