import Video from 'lucide-react-native/icons/video';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { StagedImage } from '@/components/media/StagedImage';
import { COLORS } from '@/config/tokens';
import type { StagedMedia } from '@/domain/media/types';

interface AttachmentPreviewProps {
  media: StagedMedia | null;
  isPreparing: boolean;
  onRemove: () => void;
}

export function AttachmentPreview({
  media,
  isPreparing,
  onRemove,
}: AttachmentPreviewProps): ReactElement | null {
  if (isPreparing) {
    return (
      <Card role="status" className="flex-row items-center gap-3">
        <ActivityIndicator aria-hidden color={COLORS.ink} />
        <AppText variant="bodyStrong" className="flex-1">
          Getting it ready to send…
        </AppText>
      </Card>
    );
  }
  if (!media) return null;

  const isVideo = media.kind === 'video';
  return (
    <Card className="flex-row items-center gap-3 p-2.5">
      <View className="h-14 w-14 items-center justify-center overflow-hidden rounded-control border-2 border-ink bg-green">
        {isVideo ? <AppIcon icon={Video} /> : <StagedImage media={media} />}
      </View>
      <AppText variant="bodyStrong" className="flex-1">
        {isVideo ? 'Video attached' : 'Photo attached'}
      </AppText>
      <IconButton icon={X} label="Remove attachment" onPress={onRemove} />
    </Card>
  );
}
