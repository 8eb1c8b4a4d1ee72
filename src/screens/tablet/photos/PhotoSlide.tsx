import { Image } from 'expo-image';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { PhotoRead } from '@/apis/generated';
import { COLORS } from '@/config/tokens';
import { usePhotoSources } from '@/hooks/photos/usePhotoSources';

const BACKDROP_BLUR_RADIUS = 40;

const styles = StyleSheet.create({
  slide: { position: 'absolute', inset: 0, backgroundColor: COLORS.ink },
  // The overhang hides the transparent fringe that the blur gives the edges.
  backdrop: { position: 'absolute', inset: -2 * BACKDROP_BLUR_RADIUS, opacity: 0.8 },
});

interface PhotoSlideProps {
  photo: PhotoRead;
  fadeDurationMs: number;
  onShown: () => void;
  onError: () => void;
  children?: ReactNode;
}

/** A whole, uncropped photo over a blurred copy of itself. It fades in once it has loaded. */
export function PhotoSlide({
  photo,
  fadeDurationMs,
  onShown,
  onError,
  children,
}: PhotoSlideProps): ReactElement {
  const { source, backdropSource, evictCachedFile } = usePhotoSources(photo.media_key);
  const [isLoaded, setIsLoaded] = useState(false);
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const reportShown = useEffectEvent(onShown);

  useEffect(() => {
    if (!isLoaded) return;
    opacity.set(withTiming(1, { duration: fadeDurationMs }));
    const timeoutId = setTimeout(() => reportShown(), fadeDurationMs);
    return () => clearTimeout(timeoutId);
  }, [fadeDurationMs, isLoaded, opacity]);

  // With the library's own cache, every photo of a large collection would be stored on disk.
  return (
    <Animated.View
      testID="photo-slide"
      needsOffscreenAlphaCompositing
      style={[styles.slide, fadeStyle]}
    >
      <Image
        source={backdropSource}
        alt=""
        blurRadius={BACKDROP_BLUR_RADIUS}
        cachePolicy="none"
        style={styles.backdrop}
      />
      <Image
        source={source}
        accessibilityLabel={photo.caption || 'Family photo'}
        contentFit="contain"
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
        onLoad={() => setIsLoaded(true)}
        onError={() => {
          evictCachedFile();
          onError();
        }}
      />
      {children}
    </Animated.View>
  );
}
