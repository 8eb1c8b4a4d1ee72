import type { Locator, Page } from '@playwright/test';

import type { TabletScreen } from '@/domain/tablet/selectActiveScreen';

export function getTabletScreen(tablet: Page, screen: TabletScreen): Locator {
  return tablet.getByTestId(`tablet-screen-${screen}`);
}

export function readSpokenTexts(tablet: Page): Promise<string[]> {
  return tablet.evaluate('window.kinlight.audio.spokenTexts');
}

export function readPlayedSounds(tablet: Page): Promise<string[]> {
  return tablet.evaluate('window.kinlight.audio.playedSounds');
}

/** Moves an offline device's own clock. A connected device follows the server's clock instead. */
export function advanceDeviceClock(page: Page, durationS: number): Promise<void> {
  return page.evaluate(`window.kinlight.clock.advance(${durationS * 1000})`);
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string): Promise<void> {
  return getButton(page, name).click();
}
