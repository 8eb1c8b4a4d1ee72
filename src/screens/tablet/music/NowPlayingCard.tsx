import { useAtomValue } from 'jotai';
import Music from 'lucide-react-native/icons/music';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TrackRead } from '@/apis/generated';
import { IconBox } from '@/components/IconBox';
import { ProgressBar } from '@/components/media/ProgressBar';
import { FittedText } from '@/components/tablet/FittedText';
import { TabletCard } from '@/components/tablet/TabletCard';
import { TabletPill } from '@/components/tablet/TabletPill';
import { TabletText } from '@/components/tablet/TabletText';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { PASTEL_COLORS } from '@/config/tokens';
import { isOfflineAtom } from '@/stores/connection';
import { playbackAtom, trackIndexAtom, trackPositionAtom, tracksAtom } from '@/stores/music';

const STATUS_LABELS = {
  playing: 'Playing',
  paused: 'Paused',
  finished: 'That was the last song',
  failed: "The music isn't playing right now",
};

export function NowPlayingCard({ track }: { track: TrackRead }): ReactElement {
  const { scale, isPortrait } = useTabletScale();
  const { status } = useAtomValue(playbackAtom);
  const trackIndex = useAtomValue(trackIndexAtom);
  const trackCount = useAtomValue(tracksAtom).length;
  const positionS = useAtomValue(trackPositionAtom);
  const needsInternet = useAtomValue(isOfflineAtom) && status === 'failed';

  return (
    <TabletCard
      className={`flex-1 items-center justify-center ${isPortrait ? '' : 'flex-row'}`}
      style={{ gap: scale(40), paddingHorizontal: scale(40) }}
    >
      <IconBox
        icon={Music}
        color={PASTEL_COLORS[(trackIndex + 1) % PASTEL_COLORS.length]}
        size={scale(240)}
      />
      <View className={isPortrait ? 'self-stretch' : 'flex-1'} style={{ gap: scale(16) }}>
        <TabletPill
          label={needsInternet ? 'Music needs the internet' : STATUS_LABELS[status]}
          className={isPortrait ? 'self-center' : 'self-start'}
        />
        <FittedText
          variant="headline"
          isCentered={isPortrait}
          maxHeight={scale(isPortrait ? 240 : 140)}
        >
          {track.title}
        </FittedText>
        <View className="flex-row items-center" style={{ gap: scale(24) }}>
          <View className="flex-1">
            <ProgressBar
              label="Song progress"
              fraction={positionS / track.duration_s}
              height={scale(24)}
            />
          </View>
          <TabletText variant="caption" hasTabularFigures>
            {`Song ${trackIndex + 1} of ${trackCount}`}
          </TabletText>
        </View>
      </View>
    </TabletCard>
  );
}
