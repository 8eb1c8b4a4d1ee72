import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { pendingConfirmationAtom, resolveConfirmationAtom } from '@/stores/confirmation';

import { SheetModal, SheetPanel, type SheetFrameProps } from './SheetFrame';
import { SheetHost } from './SheetHost';

interface SheetProps extends SheetFrameProps {
  /** Defaults to true, for callers that mount the sheet only while it is open. */
  isOpen?: boolean;
}

export function Sheet({ isOpen = true, ...panelProps }: SheetProps): ReactElement | null {
  const isConfirming = useAtomValue(pendingConfirmationAtom) !== null;
  const resolveConfirmation = useSetAtom(resolveConfirmationAtom);

  if (!isOpen) return null;
  return (
    <SheetModal
      title={panelProps.title}
      onClose={isConfirming ? () => resolveConfirmation(false) : panelProps.onClose}
    >
      <View aria-hidden={isConfirming} className="flex-1">
        <SheetPanel {...panelProps} />
      </View>
      {/* When a modal closes under a second one, iOS dismisses only the second, and the first
          then blocks every touch. */}
      <SheetHost isInModal />
    </SheetModal>
  );
}
