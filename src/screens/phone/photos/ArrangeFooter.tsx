import Move from 'lucide-react-native/icons/move';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { Notice } from '@/components/Notice';
import { useScreenReaderAnnouncement } from '@/components/useScreenReaderAnnouncement';

import type { GridController } from './useGridMode';

/** The server reads a position beyond either end as that end, loaded or not. */
const END_POSITIONS = [
  { label: 'To start', position: -(2 ** 31) },
  { label: 'To end', position: 2 ** 31 - 1 },
];

interface ArrangeFooterProps {
  hasMovedPhoto: boolean;
  controller: GridController;
}

export function ArrangeFooter({ hasMovedPhoto, controller }: ArrangeFooterProps): ReactElement {
  const instruction = hasMovedPhoto ? 'Tap where it should go.' : 'Tap a photo to move it.';
  useScreenReaderAnnouncement(instruction);
  return (
    <>
      <Notice icon={Move} message={instruction} />
      <View className="flex-row flex-wrap gap-2">
        {END_POSITIONS.map(({ label, position }) => (
          <ActionButton
            key={label}
            label={label}
            variant="secondary"
            isCompact
            isDisabled={!hasMovedPhoto || controller.isSaving}
            className="grow"
            onPress={() => controller.movePhoto(position)}
          />
        ))}
        <ActionButton
          label="Done"
          variant="dark"
          isCompact
          isLoading={controller.isSaving}
          className="grow"
          onPress={controller.resetMode}
        />
      </View>
    </>
  );
}
