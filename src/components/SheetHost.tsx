import { atom, useAtomValue, useSetAtom } from 'jotai';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { pendingConfirmationAtom, resolveConfirmationAtom } from '@/stores/confirmation';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { SheetFrame } from './SheetFrame';
import { useIsTopmostHost } from './useIsTopmostHost';

const sheetHostIdsAtom = atom<string[]>([]);

/** Renders the confirmation requested through `useConfirmation`. */
export function SheetHost(): ReactElement | null {
  const request = useAtomValue(pendingConfirmationAtom);
  const resolveConfirmation = useSetAtom(resolveConfirmationAtom);
  const isTopmost = useIsTopmostHost(sheetHostIdsAtom);

  if (!request || !isTopmost) return null;
  return (
    <SheetFrame
      title={request.title}
      icon={request.icon ?? (request.isDestructive ? TriangleAlert : Info)}
      iconColor={request.iconColor ?? (request.isDestructive ? 'orange' : 'blue')}
      onClose={() => resolveConfirmation(false)}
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
        onPress={() => resolveConfirmation(false)}
      />
    </SheetFrame>
  );
}
