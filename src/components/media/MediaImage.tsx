import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type MediaVariant, useMediaSource } from '@/hooks/media/useMediaSource';

const FADE_DURATION_MS = 150;

interface MediaImageProps extends Pick<ImageProps, 'contentFit' | 'onError' | 'onLoad'> {
  mediaKey: string;
  variant: MediaVariant;
  accessibilityLabel: string;
}

/** An image from the server, or the poster frame of a video. It fills its parent. */
export function MediaImage({ mediaKey, variant, ...imageProps }: MediaImageProps): ReactElement {
  const source = useMediaSource(mediaKey, variant);
  return (
    <Image
      source={source}
      recyclingKey={mediaKey}
      transition={FADE_DURATION_MS}
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}
