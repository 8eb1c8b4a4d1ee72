import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/common/formatCount';
import { ActionButton } from '@/components/ActionButton';

import type { GridController } from './useGridMode';

interface SelectionFooterProps {
  photoIds: string[];
  controller: GridController;
}

export function SelectionFooter({ photoIds, controller }: SelectionFooterProps): ReactElement {
  const hasSelection = photoIds.length > 0;
  return (
    <View className="flex-row gap-3">
      <ActionButton label="Cancel" variant="secondary" onPress={controller.resetMode} />
      <ActionButton
        label={hasSelection ? `Delete ${formatCount(photoIds.length, 'photo')}` : 'Select photos'}
        variant="danger"
        className="flex-1"
        isDisabled={!hasSelection}
        isLoading={controller.isSaving}
        onPress={() => void controller.confirmDeletion(photoIds)}
      />
    </View>
  );
}
