import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FittedText } from '@/components/tablet/FittedText';
import type { TabletButtonProps } from '@/components/tablet/TabletButton';
import { TabletCard } from '@/components/tablet/TabletCard';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { type PhotoBrowser, usePhotoBrowser } from '@/hooks/photos/usePhotoBrowser';

import { GuardedButton } from '../GuardedButton';
import { HomeButton } from '../HomeButton';
import { PhotoCrossfade } from './PhotoCrossfade';
import { RecipientPage } from '../RecipientPage';
import { NoticePage } from '../NoticePage';

const FADE_DURATION_MS = 300;

function StepButton(props: TabletButtonProps): ReactElement {
  const { scale, isPortrait } = useTabletScale();
  return (
    <GuardedButton
      size="huge"
      fontSize={isPortrait ? 52 : 40}
      isStacked={!isPortrait}
      style={isPortrait ? { flex: 1 } : { width: scale(160) }}
      {...props}
    />
  );
}

/** The buttons are beside the photo in landscape, and below it in portrait. */
function PhotoFrame({ photos, slides, stepPhoto }: PhotoBrowser): ReactElement {
  const { scale, isPortrait } = useTabletScale();
  const gap = scale(24);
  const canStep = photos.length > 1;
  const backButton = canStep && (
    <StepButton label="Back" icon={ChevronLeft} onPress={() => stepPhoto(-1)} />
  );
  const nextButton = canStep && (
    <StepButton label="Next" icon={ChevronRight} color="green" onPress={() => stepPhoto(1)} />
  );

  return (
    <>
      <View className="flex-1 flex-row" style={{ gap }}>
        {!isPortrait && backButton}
        <TabletCard color="ink" className="flex-1 overflow-hidden">
          <PhotoCrossfade slides={slides} fadeDurationMs={FADE_DURATION_MS} />
        </TabletCard>
        {!isPortrait && nextButton}
      </View>
      {isPortrait && (
        <>
          <View style={{ height: scale(120) }}>
            <FittedText variant="tile" isCentered isFilling>
              {slides.current?.caption ?? ''}
            </FittedText>
          </View>
          <View className="flex-row" style={{ gap }}>
            {backButton}
            {nextButton}
          </View>
        </>
      )}
    </>
  );
}

export function PhotoViewerScreen(): ReactElement {
  const { isPortrait } = useTabletScale();
  const browser = usePhotoBrowser();
  const { photos, slides } = browser;

  if (photos.length === 0 || slides.hasFailed) {
    return (
      <NoticePage
        color="blueTint"
        header={<HomeButton />}
        icon={ImageIcon}
        iconColor="blue"
        title="No photos right now"
        message="Photos from your family will show here."
      />
    );
  }
  const title = isPortrait ? 'Photos' : slides.current?.caption;
  return (
    <RecipientPage color="blueTint" header={<HomeButton />} title={title}>
      <PhotoFrame {...browser} />
    </RecipientPage>
  );
}
