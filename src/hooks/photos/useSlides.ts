import { useAtomValue } from 'jotai';
import { useEffect, useEffectEvent, useState } from 'react';

import type { PhotoRead } from '@/apis/generated';
import { SECOND_MS } from '@/domain/time';
import { availablePhotosAtom } from '@/stores/photos';

const LOAD_TIMEOUT_MS = 15 * SECOND_MS;
const FAILURE_BACKOFF_MS = 10 * SECOND_MS;
const MAX_IMMEDIATE_SKIP_COUNT = 5;

interface SlideState {
  /** The photo that is fully visible. */
  current?: PhotoRead;
  /** The photo that is loading or fading in above `current`. */
  incoming?: PhotoRead;
  /** The number of photos in a row that failed to load. */
  failureCount: number;
}

export interface Slides extends Omit<SlideState, 'failureCount'> {
  /** True when nothing is visible and repeated attempts have failed. */
  hasFailed: boolean;
  showNextPhoto(): void;
  completeTransition(): void;
  skipIncomingPhoto(): void;
}

/**
 * Steps through the photos that `takeNextPhoto` returns, every `intervalMs` or, with null, only on
 * request. A photo that fails or takes too long to load is skipped while the last one stays up.
 */
export function useSlides(
  takeNextPhoto: () => PhotoRead | undefined,
  intervalMs: number | null,
): Slides {
  const [state, setState] = useState<SlideState>({ failureCount: 0 });
  const latestCurrent = useAtomValue(availablePhotosAtom).find(
    ({ id }) => id === state.current?.id,
  );

  function showNextPhoto(): void {
    const photo = takeNextPhoto();
    setState(({ current, failureCount }) => {
      if (!photo) return { failureCount: failureCount + 1 };
      if (photo.id === current?.id) return { current, failureCount: 0 };
      return { current, incoming: photo, failureCount };
    });
  }

  function skipIncomingPhoto(): void {
    setState(({ current, failureCount }) => ({ current, failureCount: failureCount + 1 }));
  }

  function completeTransition(): void {
    setState(({ current, incoming }) => ({ current: incoming ?? current, failureCount: 0 }));
  }

  function selectDelayMs(): number | null {
    if (state.incoming) return LOAD_TIMEOUT_MS;
    if (state.failureCount > MAX_IMMEDIATE_SKIP_COUNT) return FAILURE_BACKOFF_MS;
    return state.failureCount > 0 || !latestCurrent ? 0 : intervalMs;
  }

  const delayMs = selectDelayMs();
  const handleTimeout = useEffectEvent(state.incoming ? skipIncomingPhoto : showNextPhoto);
  useEffect(() => {
    if (delayMs === null) return;
    const timeoutId = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs, state]);

  return {
    current: latestCurrent ?? state.current,
    incoming: state.incoming,
    hasFailed: !state.current && state.failureCount > MAX_IMMEDIATE_SKIP_COUNT,
    showNextPhoto,
    completeTransition,
    skipIncomingPhoto,
  };
}
