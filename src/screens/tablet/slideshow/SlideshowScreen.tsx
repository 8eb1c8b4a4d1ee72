import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { PhotoRead } from '@/apis/generated';
import { TabletCard } from '@/components/tablet/TabletCard';
import { TabletText } from '@/components/tablet/TabletText';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { SECOND_MS } from '@/domain/time';
import { useSlides } from '@/hooks/photos/useSlides';
import { useChooseScreen } from '@/hooks/useChooseScreen';
import { recordDismissalAtom } from '@/stores/activity';
import { takeNextSlideAtom } from '@/stores/photos';
import { tabletSettingsAtom } from '@/stores/tablet';

import { DeviceNotice } from '../home/DeviceNotice';
import { PhotoCrossfade } from '../photos/PhotoCrossfade';
import { SlideshowClock } from './SlideshowClock';

const FADE_DURATION_MS = 1200;
/** Leaves room for the clock beside the caption, in reference units. */
const CLOCK_COLUMN_WIDTH = 560;

export function SlideshowScreen(): ReactElement {
  const { scale, isPortrait } = useTabletScale();
  const chooseScreen = useChooseScreen();
  const recordDismissal = useSetAtom(recordDismissalAtom);
  const settings = useAtomValue(tabletSettingsAtom);
  const intervalMs = settings.slide_interval_s * SECOND_MS - FADE_DURATION_MS;
  const slides = useSlides(useSetAtom(takeNextSlideAtom), intervalMs);
  const hasClock = settings.show_clock || slides.hasFailed;
  const margin = scale(36);

  function renderCaption({ caption }: PhotoRead): ReactElement | null {
    if (!caption) return null;
    const isBesideClock = hasClock && !isPortrait;
    return (
      <View
        className={`absolute ${isBesideClock ? 'items-end' : 'items-center'}`}
        style={{
          left: isBesideClock ? scale(CLOCK_COLUMN_WIDTH) : margin,
          right: margin,
          bottom: margin,
        }}
      >
        <TabletCard color="yellow" className="max-w-full" style={{ paddingVertical: scale(16) }}>
          <TabletText isBold size={38}>
            {caption}
          </TabletText>
        </TabletCard>
      </View>
    );
  }

  return (
    <Pressable
      role="button"
      accessibilityLabel="Slideshow. Tap to go home."
      className="flex-1"
      onPress={() => {
        recordDismissal();
        chooseScreen(null);
      }}
    >
      <PhotoCrossfade
        slides={slides}
        fadeDurationMs={FADE_DURATION_MS}
        renderOverlay={renderCaption}
      />
      <View
        className={`flex-1 items-start ${isPortrait ? '' : 'justify-between'}`}
        style={{ padding: margin, gap: scale(16) }}
      >
        <View className="max-w-full">
          <DeviceNotice />
        </View>
        {hasClock && <SlideshowClock />}
      </View>
    </Pressable>
  );
}
