import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Music from 'lucide-react-native/icons/music';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TrackRead } from '@/apis/generated';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { PressableCard } from '@/components/Card';
import { IconBox } from '@/components/IconBox';
import { formatTrackTime } from '@/domain/music/tracks';

interface TrackRowProps {
  track: TrackRead;
  onPress: () => void;
}

export function TrackRow({ track, onPress }: TrackRowProps): ReactElement {
  return (
    <PressableCard
      accessibilityLabel={track.title}
      className="flex-row items-center gap-3"
      onPress={onPress}
    >
      <IconBox icon={Music} color="yellow" />
      <View className="flex-1">
        <AppText variant="bodyStrong" numberOfLines={2}>
          {track.title}
        </AppText>
        <AppText variant="caption" color="muted" hasTabularFigures>
          {formatTrackTime(track.duration_s)}
        </AppText>
      </View>
      <AppIcon icon={ChevronRight} />
    </PressableCard>
  );
}
