import Captions from 'lucide-react-native/icons/captions';
import Check from 'lucide-react-native/icons/check';
import Move from 'lucide-react-native/icons/move';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PhotoRead } from '@/apis/generated';
import { MAX_TITLE_FONT_SCALE } from '@/components/AppText';
import { IconBox } from '@/components/IconBox';
import { MediaImage } from '@/components/media/MediaImage';
import { StatusPill } from '@/components/StatusPill';
import { Touchable } from '@/components/Touchable';

import type { GridController } from './useGridMode';

interface PhotoTileProps {
  photo: PhotoRead;
  index: number;
  controller: GridController;
}

export function PhotoTile({ photo, index, controller }: PhotoTileProps): ReactElement {
  const { mode } = controller;
  const isSelecting = mode.name === 'select';
  const isSelected = isSelecting && mode.photoIds.includes(photo.id);
  const isMoving = mode.name === 'arrange' && mode.movedPhoto?.id === photo.id;
  const label = `Photo ${index + 1}${photo.caption ? `, ${photo.caption}` : ''}`;
  const startSelection = (): void => controller.setMode({ name: 'select', photoIds: [photo.id] });

  return (
    <View className="p-1">
      <Touchable
        accessibilityLabel={label}
        role={isSelecting ? 'checkbox' : 'button'}
        accessibilityState={{ selected: isMoving }}
        aria-checked={isSelecting ? isSelected : undefined}
        className="aspect-square overflow-hidden rounded-control border-2 border-ink bg-divider"
        onPress={() => controller.handlePhotoPress(photo)}
        onLongPress={mode.name === 'browse' ? startSelection : undefined}
      >
        <MediaImage mediaKey={photo.media_key} variant="thumbnail" accessibilityLabel="" />
        {(isSelected || isMoving) && (
          <View className="flex-1 items-center justify-center bg-scrim">
            <IconBox icon={isMoving ? Move : Check} color={isMoving ? 'yellow' : 'green'} />
          </View>
        )}
        {mode.name === 'arrange' && (
          <StatusPill
            label={String(index + 1)}
            tone="dark"
            maxFontScale={MAX_TITLE_FONT_SCALE}
            className="absolute left-1 top-1"
          />
        )}
        {photo.caption ? (
          <View className="absolute bottom-1.5 left-1.5">
            <IconBox icon={Captions} size={28} />
          </View>
        ) : null}
      </Touchable>
    </View>
  );
}
