import type { Page } from '@playwright/test';

/** Waits until the microphone is open, then speaks `transcript` into it. */
export async function sayToTablet(tablet: Page, transcript: string): Promise<void> {
  await tablet.waitForFunction(`window.kinlight?.microphone.say(${JSON.stringify(transcript)})`);
}

export function isMicrophoneOpen(tablet: Page): Promise<boolean> {
  return tablet.evaluate('window.kinlight.microphone.isListening');
}
