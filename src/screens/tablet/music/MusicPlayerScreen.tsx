import { useAtomValue, useSetAtom } from 'jotai';
import Music from 'lucide-react-native/icons/music';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTabletScale } from '@/components/tablet/useTabletScale';
import {
  currentTrackAtom,
  isMusicPlayingAtom,
  skipTrackAtom,
  togglePlaybackAtom,
  tracksAtom,
} from '@/stores/music';

import { GuardedButton } from '../GuardedButton';
import { HomeButton } from '../HomeButton';
import { NowPlayingCard } from './NowPlayingCard';
import { RecipientPage } from '../RecipientPage';
import { NoticePage } from '../NoticePage';

function PlaybackButtons(): ReactElement {
  const { scale, isPortrait } = useTabletScale();
  const isPlaying = useAtomValue(isMusicPlayingAtom);
  const canSkip = useAtomValue(tracksAtom).length > 1;
  const skipTrack = useSetAtom(skipTrackAtom);
  const togglePlayback = useSetAtom(togglePlaybackAtom);
  const skipProps = { size: 'huge', fontSize: 42, isStacked: true, className: 'flex-1' } as const;

  return (
    <View className="flex-row" style={{ gap: scale(24) }}>
      {canSkip && (
        <GuardedButton label="Back" icon={SkipBack} onPress={() => skipTrack(-1)} {...skipProps} />
      )}
      <GuardedButton
        label={isPlaying ? 'Pause' : 'Play'}
        icon={isPlaying ? Pause : Play}
        color="green"
        size="huge"
        isStacked={isPortrait}
        className="flex-[2]"
        onPress={togglePlayback}
      />
      {canSkip && (
        <GuardedButton
          label="Next"
          icon={SkipForward}
          onPress={() => skipTrack(1)}
          {...skipProps}
        />
      )}
    </View>
  );
}

export function MusicPlayerScreen(): ReactElement {
  const track = useAtomValue(currentTrackAtom);
  if (!track) {
    return (
      <NoticePage
        color="yellowTint"
        header={<HomeButton />}
        icon={Music}
        iconColor="yellow"
        title="No music yet"
        message="Music from your family will play here."
      />
    );
  }
  return (
    <RecipientPage color="yellowTint" header={<HomeButton />} title="Music">
      <NowPlayingCard track={track} />
      <PlaybackButtons />
    </RecipientPage>
  );
}
