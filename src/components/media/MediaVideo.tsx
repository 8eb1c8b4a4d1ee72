import type { ReactElement } from 'react';

import { useMediaSource } from '@/hooks/media/useMediaSource';
import { useServices } from '@/hooks/useServices';
import type { VideoPlayerProps } from '@/services/media/types';

interface MediaVideoProps extends Omit<VideoPlayerProps, 'source'> {
  mediaKey: string;
}

/** A video from the server. It fills its parent and starts playing when mounted. */
export function MediaVideo({ mediaKey, ...playerProps }: MediaVideoProps): ReactElement {
  const { VideoPlayer } = useServices();
  const source = useMediaSource(mediaKey);
  return <VideoPlayer source={source} {...playerProps} />;
}
