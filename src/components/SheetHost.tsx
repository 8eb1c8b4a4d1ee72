import { atom, useAtomValue, useSetAtom } from 'jotai';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { pendingConfirmationAtom, resolveConfirmationAtom } from '@/stores/confirmation';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { SheetModal, SheetPanel } from './SheetFrame';
import { useIsTopmostHost } from './useIsTopmostHost';

const sheetHostIdsAtom = atom<string[]>([]);

/** Renders the confirmation requested through `useConfirmation`. */
export function SheetHost({ isInModal = false }: { isInModal?: boolean }): ReactElement | null {
  const request = useAtomValue(pendingConfirmationAtom);
  const resolveConfirmation = useSetAtom(resolveConfirmationAtom);
  const isTopmost = useIsTopmostHost(sheetHostIdsAtom);
  const cancelConfirmation = (): void => resolveConfirmation(false);

  useEffect(() => {
    if (request) Keyboard.dismiss();
  }, [request]);

  if (!request || !isTopmost) return null;
  const panel = (
    <SheetPanel
      title={request.title}
      icon={request.icon ?? (request.isDestructive ? TriangleAlert : Info)}
      iconColor={request.iconColor ?? (request.isDestructive ? 'orange' : 'blue')}
      onClose={cancelConfirmation}
    >
      <AppText className="pb-1">{request.message}</AppText>
      <ActionButton
        label={request.confirmLabel}
        variant={request.isDestructive ? 'danger' : 'dark'}
        onPress={() => resolveConfirmation(true)}
      />
      <ActionButton
        label={request.cancelLabel ?? 'Cancel'}
        variant="secondary"
        onPress={cancelConfirmation}
      />
    </SheetPanel>
  );
  if (isInModal) return panel;
  return (
    <SheetModal title={request.title} onClose={cancelConfirmation}>
      {panel}
    </SheetModal>
  );
}
