import type { StaticScreenProps } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import Move from 'lucide-react-native/icons/move';
import Plus from 'lucide-react-native/icons/plus';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/common/formatCount';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { DetailPage } from '@/components/DetailPage';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { StorageUsage } from '@/components/media/StorageUsage';
import { UploadStatus } from '@/components/media/UploadStatus';
import { QueryState } from '@/components/QueryState';
import { StaleDataNotice } from '@/components/StaleDataNotice';
import { useMediaPicker } from '@/hooks/media/useMediaPicker';
import { useUploadQueue } from '@/hooks/media/useUploadQueue';
import { usePhotoList } from '@/hooks/photos/usePhotos';

import { ArrangeFooter } from './ArrangeFooter';
import { PhotoGrid, PhotoGridSkeleton } from './PhotoGrid';
import { PhotoSheet } from './PhotoSheet';
import { SelectionFooter } from './SelectionFooter';
import { ShuffleNotice } from './ShuffleNotice';
import { useGridMode } from './useGridMode';

const MAX_PICK_COUNT = 100;

export function PhotoLibraryScreen({
  route,
}: StaticScreenProps<{ tabletId: string }>): ReactElement {
  const { tabletId } = route.params;
  const query = usePhotoList(tabletId);
  const queue = useUploadQueue(tabletId, 'image');
  const controller = useGridMode(tabletId);
  const { pickMedia } = useMediaPicker();
  const { mode } = controller;

  async function addPhotos(): Promise<void> {
    const files = await pickMedia({
      source: 'gallery',
      kinds: ['image'],
      selectionLimit: MAX_PICK_COUNT,
    });
    // Each new photo goes first, so uploading in reverse keeps the order in which they were picked.
    await queue.enqueueUploads([...files].reverse());
  }
  const addAction = { icon: Plus, label: 'Add photos', onPress: () => void addPhotos() };

  function renderSummary(totalCount: number): ReactElement {
    if (totalCount === 0) {
      return (
        <EmptyState
          icon={Images}
          iconColor="orange"
          title="No photos yet"
          message="Photos you add play as a slideshow whenever the tablet is resting."
          action={{ ...addAction, label: 'Choose photos' }}
        />
      );
    }
    return (
      <>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <AppText variant="cardTitle">{formatCount(totalCount, 'photo')}</AppText>
          <StorageUsage tabletId={tabletId} />
        </View>
        {mode.name === 'arrange' && <ShuffleNotice tabletId={tabletId} />}
        {mode.name !== 'arrange' && (
          <View className="flex-row flex-wrap gap-2">
            <ActionButton
              isCompact
              label="Arrange"
              icon={Move}
              variant="secondary"
              className="grow"
              isDisabled={totalCount < 2}
              onPress={() => controller.setMode({ name: 'arrange', movedPhoto: null })}
            />
            <ActionButton
              isCompact
              label="Select"
              icon={SquareCheck}
              variant="secondary"
              className="grow"
              isDisabled={mode.name === 'select'}
              onPress={() => controller.setMode({ name: 'select', photoIds: [] })}
            />
          </View>
        )}
      </>
    );
  }

  function renderFooter(): ReactElement | null {
    if (mode.name === 'select')
      return <SelectionFooter photoIds={mode.photoIds} controller={controller} />;
    if (mode.name !== 'arrange') return null;
    return <ArrangeFooter hasMovedPhoto={mode.movedPhoto !== null} controller={controller} />;
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <DetailPage
      title="Photos"
      tabletId={tabletId}
      action={addAction}
      isScrollable={false}
      footer={renderFooter()}
    >
      {!queue.isEmpty && (
        <View className="gap-3 px-5 pb-2.5 pt-1">
          <UploadStatus queue={queue} noun="photo" />
        </View>
      )}
      <QueryState query={query} skeleton={<PhotoGridSkeleton />} isInset>
        {({ photos, totalCount }) => (
          <PhotoGrid
            photos={photos}
            controller={controller}
            header={
              <>
                <StaleDataNotice query={query} />
                {renderSummary(totalCount)}
              </>
            }
            footer={
              query.isFetchNextPageError ? (
                <ErrorState error={query.error} onRetry={loadNextPage} />
              ) : null
            }
            onEndReached={loadNextPage}
          />
        )}
      </QueryState>
      {mode.name === 'edit' && (
        <PhotoSheet tabletId={tabletId} photo={mode.photo} controller={controller} />
      )}
    </DetailPage>
  );
}
