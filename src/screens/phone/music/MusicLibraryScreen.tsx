import { formatTrackTime } from '@/domain/music/tracks';
import { StaleDataNotice } from '@/components/StaleDataNotice';
import { ListRow } from '@/components/ListRow';
import type { StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Music from 'lucide-react-native/icons/music';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { TrackRead } from '@/apis/generated';
import { formatCount } from '@/common/formatCount';
import { AppText } from '@/components/AppText';
import { DetailPage } from '@/components/DetailPage';
import { EmptyState } from '@/components/EmptyState';
import { StorageUsage } from '@/components/media/StorageUsage';
import { UploadStatus } from '@/components/media/UploadStatus';
import { LIST_CONTENT_STYLE, ListSeparator } from '@/components/PhonePage';
import { QueryState } from '@/components/QueryState';
import { UpgradeCard } from '@/components/UpgradePrompt';
import { useMediaPicker } from '@/hooks/media/useMediaPicker';
import { useUploadQueue } from '@/hooks/media/useUploadQueue';
import { useTrackList } from '@/hooks/music/useTracks';
import { useTablet } from '@/hooks/tablets/useTablet';

import { TrackSheet } from './TrackSheet';

export function MusicLibraryScreen({
  route,
}: StaticScreenProps<{ tabletId: string }>): ReactElement {
  const { tabletId } = route.params;
  const isLocked = useTablet(tabletId).data?.features.includes('music') === false;
  const query = useTrackList(tabletId);
  const queue = useUploadQueue(tabletId, 'audio');
  const { pickAudio } = useMediaPicker();
  const [editedTrack, setEditedTrack] = useState<TrackRead>();
  const addAction = {
    icon: Plus,
    label: 'Add songs',
    onPress: () => void pickAudio().then(queue.enqueueUploads),
  };

  function renderHeader(trackCount: number): ReactElement {
    return (
      <View className="gap-3.5 pb-3.5">
        {isLocked && <UpgradeCard tabletId={tabletId} featureName="music" />}
        <StaleDataNotice query={query} />
        <UploadStatus queue={queue} noun="song" />
        {trackCount > 0 && (
          <View>
            <AppText variant="cardTitle">{formatCount(trackCount, 'song')}</AppText>
            <StorageUsage tabletId={tabletId} />
          </View>
        )}
        {trackCount === 0 && !isLocked && (
          <EmptyState
            icon={Music}
            iconColor="green"
            title="No songs yet"
            message="The tablet hides its Music tile until you add a song. MP3, M4A, WAV and FLAC files work."
            action={{ ...addAction, label: 'Choose songs' }}
          />
        )}
      </View>
    );
  }

  return (
    <DetailPage
      title="Music"
      tabletId={tabletId}
      action={isLocked ? undefined : addAction}
      isScrollable={false}
    >
      <QueryState query={query} isInset>
        {(tracks) => (
          <FlashList
            data={tracks}
            keyExtractor={(track) => track.id}
            renderItem={({ item }) => (
              <ListRow
                icon={Music}
                iconColor="green"
                title={item.title}
                details={[formatTrackTime(item.duration_s)]}
                onPress={() => setEditedTrack(item)}
              />
            )}
            contentContainerStyle={LIST_CONTENT_STYLE}
            ItemSeparatorComponent={ListSeparator}
            ListHeaderComponent={renderHeader(tracks.length)}
          />
        )}
      </QueryState>
      {editedTrack && (
        <TrackSheet
          tabletId={tabletId}
          track={editedTrack}
          onClose={() => setEditedTrack(undefined)}
        />
      )}
    </DetailPage>
  );
}
