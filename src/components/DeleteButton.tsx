import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ActionButton } from './ActionButton';
import { useConfirmedAction } from './useConfirmedAction';

interface DeleteButtonProps {
  /** What is deleted, such as "reminder". */
  noun: string;
  /** The effect of the deletion, shown in the confirmation. */
  message: string;
  onDelete: () => Promise<unknown>;
}

export function DeleteButton({ noun, message, onDelete }: DeleteButtonProps): ReactElement {
  const title = `Delete this ${noun}?`;
  const deletion = useConfirmedAction(
    { title, message, confirmLabel: 'Delete', isDestructive: true, icon: Trash },
    onDelete,
  );
  return (
    <ActionButton
      label={`Delete ${noun}`}
      icon={Trash}
      variant="dangerOutline"
      isCompact
      isLoading={deletion.isPending}
      onPress={deletion.run}
    />
  );
}
