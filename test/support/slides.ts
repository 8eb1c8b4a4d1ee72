import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

/** The caption of the one photo whose image never loads. */
export const BROKEN_CAPTION = 'broken';

const TIMER_STEP_MS = 500;

function listPhotoImages() {
  return screen.UNSAFE_queryAllByType(Image).filter((image) => image.props.onLoad);
}

/** The captions of the mounted photos, from the lowest to the topmost. */
export function listMountedCaptions(): string[] {
  return listPhotoImages().map((image) => image.props.accessibilityLabel);
}

/** Advances the fake timers, and finishes loading each image as the native view would. */
export async function playSlides(durationMs: number, stepMs = TIMER_STEP_MS) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
    for (const { props } of listPhotoImages()) {
      await act(async () =>
        props.accessibilityLabel === BROKEN_CAPTION ? props.onError() : props.onLoad(),
      );
    }
  }
}
