import { useAtomValue } from 'jotai';
import Music from 'lucide-react-native/icons/music';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/common/formatCount';
import type { UploadQueue } from '@/hooks/media/useUploadQueue';
import { type QueuedUpload, uploadActivityAtom } from '@/stores/uploadQueue';

import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconBox } from '../IconBox';
import { ProgressBar } from './ProgressBar';
import { StagedImage } from './StagedImage';

interface UploadStatusProps {
  queue: UploadQueue;
  noun: 'photo' | 'song';
}

function UploadPreview({ upload }: { upload: QueuedUpload }): ReactElement {
  if (upload.media.kind === 'audio') return <IconBox icon={Music} size={56} />;
  return (
    <View className="h-14 w-14 overflow-hidden rounded-control border-2 border-ink bg-surface">
      <StagedImage media={upload.media} />
    </View>
  );
}

function PendingUploadsCard({ queue, noun }: UploadStatusProps): ReactElement | null {
  const activity = useAtomValue(uploadActivityAtom);
  const pendingUploads = queue.uploads.filter((upload) => !upload.errorMessage);
  const [nextUpload] = pendingUploads;
  const pendingCount = pendingUploads.length + queue.preparingCount;
  if (pendingCount === 0) return null;

  const countText = formatCount(pendingCount, noun);
  // The waiting text says that the files are saved, which is not yet true of those being prepared.
  const isWaiting = activity.state === 'waiting' && queue.preparingCount === 0;
  const isUploading = activity.state === 'uploading' && activity.id === nextUpload?.id;
  return (
    <Card color={isWaiting ? 'yellowTint' : 'blue'} className="flex-row items-center gap-3">
      {nextUpload && <UploadPreview upload={nextUpload} />}
      <View className="flex-1 gap-1.5">
        <AppText variant="bodyStrong" aria-live="polite">
          {isWaiting ? `${countText} not sent yet` : `Adding ${countText}`}
        </AppText>
        {isWaiting ? (
          <AppText variant="caption">{activity.reason}</AppText>
        ) : (
          <ProgressBar label="Upload progress" fraction={isUploading ? activity.fraction : 0} />
        )}
      </View>
    </Card>
  );
}

function RefusedUploadsCard({ queue, noun }: UploadStatusProps): ReactElement | null {
  const firstUpload = queue.uploads.find((upload) => upload.errorMessage);
  if (!firstUpload) return null;

  // A full quota refuses a whole batch, which is then retried or removed with one tap.
  const uploads = queue.uploads.filter(
    ({ errorMessage }) => errorMessage === firstUpload.errorMessage,
  );
  const subject =
    (uploads.length === 1 && firstUpload.media.name) || formatCount(uploads.length, noun);
  return (
    <Card color="orangeTint" className="gap-3">
      <View className="flex-row items-center gap-3">
        <UploadPreview upload={firstUpload} />
        <View className="flex-1">
          <AppText variant="bodyStrong" numberOfLines={2}>{`Couldn't add ${subject}`}</AppText>
          <AppText variant="caption">{firstUpload.errorMessage}</AppText>
        </View>
      </View>
      <View className="flex-row gap-3">
        <ActionButton
          isCompact
          label="Remove"
          variant="secondary"
          className="flex-1"
          onPress={() => uploads.forEach(queue.discardUpload)}
        />
        <ActionButton
          isCompact
          label="Try again"
          variant="dark"
          className="flex-1"
          onPress={() => uploads.forEach(queue.retryUpload)}
        />
      </View>
    </Card>
  );
}

/** The progress of queued uploads, and those that were refused. Empty when the queue is. */
export function UploadStatus(props: UploadStatusProps): ReactElement {
  return (
    <>
      <PendingUploadsCard {...props} />
      <RefusedUploadsCard {...props} />
    </>
  );
}
