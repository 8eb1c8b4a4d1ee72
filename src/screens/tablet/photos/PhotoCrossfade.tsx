import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { PhotoRead } from '@/apis/generated';
import type { Slides } from '@/hooks/photos/useSlides';

import { PhotoSlide } from './PhotoSlide';

interface PhotoCrossfadeProps {
  slides: Slides;
  fadeDurationMs: number;
  /** Content that fades with its photo. */
  renderOverlay?: (photo: PhotoRead) => ReactNode;
}

/** Mounts at most two photos. The key keeps a photo mounted as it goes from incoming to current. */
export function PhotoCrossfade({
  slides,
  fadeDurationMs,
  renderOverlay,
}: PhotoCrossfadeProps): ReactElement {
  const photos = [slides.current, slides.incoming].filter((photo) => photo !== undefined);
  return (
    <View className="absolute inset-0 overflow-hidden bg-ink">
      {photos.map((photo) => (
        <PhotoSlide
          key={photo.id}
          photo={photo}
          fadeDurationMs={fadeDurationMs}
          onShown={slides.completeTransition}
          onError={slides.skipIncomingPhoto}
        >
          {renderOverlay?.(photo)}
        </PhotoSlide>
      ))}
    </View>
  );
}
