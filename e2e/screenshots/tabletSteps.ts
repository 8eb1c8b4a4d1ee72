import { expect, type Page } from '@playwright/test';

import { getButton, pressButton } from '../support/device';
import { captureScreen } from './capture';

/** Sixty words, the most that a model's reply can have. */
export const LONGEST_REPLY =
  'Roses are such rewarding flowers to grow, even though they ask for plenty of attention. '.repeat(
    4,
  );

export async function showHelpBanner(
  tablet: Page,
  advanceTime: (durationS: number) => Promise<void>,
): Promise<void> {
  await pressButton(tablet, 'Help');
  await expect(tablet.getByText('Trying to reach your family')).toBeVisible();
  await advanceTime(61);
  await expect(tablet.getByTestId('help-banner')).toBeVisible();
}

export async function captureWithButton(
  tablet: Page,
  buttonName: string,
  name: string,
): Promise<void> {
  await expect(getButton(tablet, buttonName)).toBeEnabled();
  await captureScreen(tablet, name);
}

export async function captureWithText(
  tablet: Page,
  text: string | RegExp,
  name: string,
): Promise<void> {
  await expect(tablet.getByText(text).first()).toBeVisible();
  await captureScreen(tablet, name);
}
