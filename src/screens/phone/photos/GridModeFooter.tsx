import Move from 'lucide-react-native/icons/move';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/common/formatCount';
import { ActionButton } from '@/components/ActionButton';
import { Notice } from '@/components/Notice';

import type { GridController } from './useGridMode';

/** The controls for moving a photo or deleting a selection. */
export function GridModeFooter({ controller }: { controller: GridController }): ReactElement {
  const { mode, isSaving, resetMode, confirmDeletion } = controller;
  if (mode.name !== 'select') {
    return (
      <>
        <Notice icon={Move} message="Tap where this photo should go." />
        <ActionButton label="Cancel" variant="secondary" isLoading={isSaving} onPress={resetMode} />
      </>
    );
  }

  const selectedCount = mode.photoIds.length;
  return (
    <View className="flex-row gap-3">
      <ActionButton label="Cancel" variant="secondary" onPress={resetMode} />
      <ActionButton
        label={
          selectedCount > 0 ? `Delete ${formatCount(selectedCount, 'photo')}` : 'Select photos'
        }
        variant="danger"
        className="flex-1"
        isDisabled={selectedCount === 0}
        isLoading={isSaving}
        onPress={() => void confirmDeletion(mode.photoIds)}
      />
    </View>
  );
}
