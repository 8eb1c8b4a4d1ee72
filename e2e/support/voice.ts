import type { Page } from '@playwright/test';

/** Waits until the microphone is open, then speaks `transcript` into it. */
export async function sayToTablet(tablet: Page, transcript: string): Promise<void> {
  await tablet.waitForFunction(`window.kinlight?.microphone.say(${JSON.stringify(transcript)})`);
}

export function isMicrophoneOpen(tablet: Page): Promise<boolean> {
  return tablet.evaluate('window.kinlight.microphone.isListening');
}

/** Paints a stroke through `points`, each a fraction of the canvas's width and height. */
export async function paintStroke(tablet: Page, points: [number, number][]): Promise<void> {
  const box = await tablet.getByTestId('painting-canvas').boundingBox();
  if (!box) throw new Error('The painting canvas is not visible');
  for (const [index, [x, y]] of points.entries()) {
    await tablet.mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: 4 });
    if (index === 0) await tablet.mouse.down();
  }
  await tablet.mouse.up();
}
