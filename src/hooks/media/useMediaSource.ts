import { useAtomValue } from 'jotai';
import { useMemo } from 'react';

import type { RemoteSource } from '@/domain/media/types';
import { buildMediaSourceAtom } from '@/stores/media';

export type MediaVariant = 'full' | 'thumbnail';

/** The result is memoized, because players reload when the identity of their source changes. */
export function useMediaSource(mediaKey: string, variant: MediaVariant = 'full'): RemoteSource {
  const buildSource = useAtomValue(buildMediaSourceAtom);
  return useMemo(
    () => (variant === 'thumbnail' ? buildSource(mediaKey, variant) : buildSource(mediaKey)),
    [buildSource, mediaKey, variant],
  );
}
