import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { PHONE_VIEWPORT, TABLET_VIEWPORT } from '../support/fixtures';
import { enlargeText, findTargetViolations, findTextViolations } from './layoutChecks';
import { findClippedTexts, findOverlaps } from './tabletLayoutChecks';

const OUTPUT_DIRECTORY = 'build/screenshots';

/** Text layout takes a few frames to settle after a resize. */
const SETTLE_FRAME_COUNT = 20;

const LARGE_FONT_SCALE = 1.5;

const SMALL_PHONE_VIEWPORT = { width: 360, height: 640 };
const PHONE = { viewports: [SMALL_PHONE_VIEWPORT, PHONE_VIEWPORT], minTargetSize: 48 };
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
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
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

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await waitForLayout(page);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.png` });
}

async function captureLargeText(page: Page, name: string): Promise<void> {
  const fileName = `phone-${name}-large-text`;
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  const styleTag = await enlargeText(page, LARGE_FONT_SCALE);
  await saveScreenshot(page, fileName);
  expect.soft(await findTargetViolations(page, PHONE.minTargetSize, true), fileName).toEqual([]);
  expect.soft(await findTextViolations(page), fileName).toEqual([]);
  await styleTag.evaluate((element: Element) => element.remove());
}

async function capturePhone(page: Page, name: string): Promise<void> {
  await captureLargeText(page, name);
  for (const viewport of PHONE.viewports) {
    const fileName = `phone-${name}-${viewport.width}x${viewport.height}`;
    await page.setViewportSize(viewport);
    await saveScreenshot(page, fileName);
    expect.soft(await findTargetViolations(page, PHONE.minTargetSize, true), fileName).toEqual([]);
  }
}

async function captureTabletLayout(page: Page, fileName: string): Promise<void> {
  await saveScreenshot(page, fileName);
  const violations = await Promise.all([
    findTargetViolations(page, TABLET.minTargetSize, false),
    findTextViolations(page),
    findClippedTexts(page),
    findOverlaps(page),
  ]);
  expect.soft(violations.flat(), fileName).toEqual([]);
}

/** `Date.now` is constant meanwhile, so that a countdown or confirmation outlasts the capture. */
async function captureTablet(page: Page, name: string): Promise<void> {
  const getSystemTime = await page.evaluateHandle(() => Date.now);
  await page.evaluate('Date.now = ((time) => () => time)(Date.now())');
  for (const viewport of TABLET.viewports) {
    const fileName = `tablet-${name}-${viewport.width}x${viewport.height}`;
    await page.setViewportSize(viewport);
    await page.evaluate(`window.kinlight.display.setFontScale(${LARGE_FONT_SCALE})`);
    await captureTabletLayout(page, `${fileName}-large-text`);
    await page.evaluate('window.kinlight.display.setFontScale(1)');
    await captureTabletLayout(page, fileName);
  }
  await getSystemTime.evaluate((now) => void Object.assign(Date, { now }));
}

/**
 * Saves the page at each size of its kind of device and with large text, and checks its layout,
 * labels, contrast and targets.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const isPhone = page.viewportSize()?.width === PHONE_VIEWPORT.width;
  await (isPhone ? capturePhone : captureTablet)(page, name);
  expect.soft(await findAxeViolations(page), name).toEqual([]);
}

/** Captures the page once it shows `text`. */
export async function captureText(page: Page, text: string | RegExp, name: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}
