import { useAtomValue } from 'jotai';
import { useRef, useState } from 'react';

import type { PhotoRead } from '@/apis/generated';
import { SECOND_MS } from '@/domain/time';
import { availablePhotosAtom } from '@/stores/photos';
import { tabletSettingsAtom } from '@/stores/tablet';

import { type Slides, useSlides } from './useSlides';

type Direction = 1 | -1;

export interface PhotoBrowser {
  photos: PhotoRead[];
  slides: Slides;
  stepPhoto(direction: Direction): void;
}

/** Shows the photos in order. They advance by themselves until the recipient steps through them. */
export function usePhotoBrowser(): PhotoBrowser {
  const photos = useAtomValue(availablePhotosAtom);
  const intervalMs = useAtomValue(tabletSettingsAtom).slide_interval_s * SECOND_MS;
  const [isAutomatic, setIsAutomatic] = useState(true);
  const lastPhotoIdRef = useRef<string>(undefined);
  const directionRef = useRef<Direction>(1);

  function takeNextPhoto(): PhotoRead | undefined {
    const lastIndex = photos.findIndex(({ id }) => id === lastPhotoIdRef.current);
    const photo = photos.at(lastIndex < 0 ? 0 : (lastIndex + directionRef.current) % photos.length);
    lastPhotoIdRef.current = photo?.id;
    return photo;
  }

  const slides = useSlides(takeNextPhoto, isAutomatic ? intervalMs : null);

  return {
    photos,
    slides,
    stepPhoto(direction) {
      directionRef.current = direction;
      setIsAutomatic(false);
      slides.showNextPhoto();
    },
  };
}
