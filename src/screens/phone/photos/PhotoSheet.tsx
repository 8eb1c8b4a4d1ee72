import ImageIcon from 'lucide-react-native/icons/image';
import Move from 'lucide-react-native/icons/move';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import type { PhotoRead } from '@/apis/generated';
import { ActionButton } from '@/components/ActionButton';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { useConfirmDiscard } from '@/components/form/useDiscardGuard';
import { MediaImage } from '@/components/media/MediaImage';
import { Sheet } from '@/components/Sheet';
import { usePhotoActions } from '@/hooks/photos/usePhotos';

import type { GridController } from './useGridMode';

const MAX_CAPTION_LENGTH = 100;

// The server checks the length, and its message appears under the field.
const captionFormSchema = z.object({ caption: z.string() });

interface PhotoSheetProps {
  tabletId: string;
  photo: PhotoRead;
  controller: GridController;
}

export function PhotoSheet({ tabletId, photo, controller }: PhotoSheetProps): ReactElement {
  const { savePhoto } = usePhotoActions(tabletId);
  const form = useAppForm({
    schema: captionFormSchema,
    defaultValues: { caption: photo.caption },
    onSubmit: async (values) => {
      await savePhoto(photo.id, values);
      controller.resetMode();
    },
  });
  const confirmDiscard = useConfirmDiscard(form);

  return (
    <Sheet
      title="Photo"
      icon={ImageIcon}
      iconColor="orange"
      onClose={() => confirmDiscard(controller.resetMode)}
      footer={<SubmitButton form={form} label="Save caption" />}
    >
      <View className="aspect-[16/10] overflow-hidden rounded-card border-2 border-ink bg-ink">
        <MediaImage
          mediaKey={photo.media_key}
          variant="full"
          contentFit="contain"
          accessibilityLabel={photo.caption || 'Photo'}
        />
      </View>
      <form.AppField name="caption">
        {(field) => (
          <field.Text
            label="Caption"
            placeholder="Sam, your grandson"
            hint="Shown with the photo on the tablet."
            characterLimit={MAX_CAPTION_LENGTH}
          />
        )}
      </form.AppField>
      <View className="flex-row gap-3">
        <ActionButton
          isCompact
          label="Move"
          icon={Move}
          variant="secondary"
          className="flex-1"
          onPress={() =>
            confirmDiscard(() => controller.setMode({ name: 'arrange', movedPhoto: photo }))
          }
        />
        <ActionButton
          isCompact
          label="Delete"
          accessibilityLabel="Delete photo"
          icon={Trash}
          variant="dangerOutline"
          className="flex-1"
          isLoading={controller.isSaving}
          onPress={() => void controller.confirmDeletion([photo.id])}
        />
      </View>
    </Sheet>
  );
}
