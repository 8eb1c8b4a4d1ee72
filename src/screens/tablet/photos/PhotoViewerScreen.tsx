import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyMediaCard } from '@/components/media/EmptyMediaCard';
import { FittedText } from '@/components/tablet/FittedText';
import { TabletButton } from '@/components/tablet/TabletButton';
import { TabletCard } from '@/components/tablet/TabletCard';
import { TabletPage } from '@/components/tablet/TabletPage';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { usePhotoBrowser } from '@/hooks/photos/usePhotoBrowser';

import { HelpButton } from '../help/HelpButton';
import { HomeButton } from '../HomeButton';
import { PhotoCrossfade } from './PhotoCrossfade';

const FADE_DURATION_MS = 300;

export function PhotoViewerScreen(): ReactElement {
  const { scale, isPortrait } = useTabletScale();
  const { photos, slides, stepPhoto } = usePhotoBrowser();
  const gap = scale(24);
  const hasPhotos = photos.length > 0 && !slides.hasFailed;

  const caption = (
    <FittedText variant="tile" isCentered maxHeight={scale(isPortrait ? 160 : 100)}>
      {slides.current?.caption ?? ''}
    </FittedText>
  );
  const frame = (
    <TabletCard className="flex-1 overflow-hidden">
      <PhotoCrossfade slides={slides} fadeDurationMs={FADE_DURATION_MS} />
    </TabletCard>
  );
  const buttonProps = {
    isStacked: !isPortrait,
    size: 'huge',
    fontSize: isPortrait ? 46 : 38,
    style: isPortrait ? { flex: 1 } : { width: scale(150), alignSelf: 'center', height: '55%' },
  } as const;
  const canStep = photos.length > 1;
  const previousButton = canStep && (
    <TabletButton label="Back" icon={ChevronLeft} onPress={() => stepPhoto(-1)} {...buttonProps} />
  );
  const nextButton = canStep && (
    <TabletButton
      label="Next"
      icon={ChevronRight}
      color="green"
      onPress={() => stepPhoto(1)}
      {...buttonProps}
    />
  );

  return (
    <TabletPage
      testID="tablet-photos"
      color="blueTint"
      header={
        <>
          <HomeButton />
          <View className="flex-1">{!isPortrait && hasPhotos && caption}</View>
        </>
      }
      headerEnd={<HelpButton />}
    >
      {!hasPhotos && (
        <EmptyMediaCard
          icon={ImageIcon}
          color="blue"
          message="Photos from your family will show here."
        />
      )}
      {hasPhotos && isPortrait && (
        <>
          {frame}
          {caption}
          <View className="flex-row" style={{ gap }}>
            {previousButton}
            {nextButton}
          </View>
        </>
      )}
      {hasPhotos && !isPortrait && (
        <View className="flex-1 flex-row" style={{ gap }}>
          {previousButton}
          {frame}
          {nextButton}
        </View>
      )}
    </TabletPage>
  );
}
