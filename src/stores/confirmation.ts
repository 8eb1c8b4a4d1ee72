import { atom } from 'jotai';
import type { LucideIcon } from 'lucide-react-native';

import type { ColorName } from '@/config/tokens';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  icon?: LucideIcon;
  iconColor?: ColorName;
}

interface PendingConfirmation extends ConfirmationRequest {
  resolve: (isConfirmed: boolean) => void;
}

export const pendingConfirmationAtom = atom<PendingConfirmation | null>(null);

export const resolveConfirmationAtom = atom(null, (get, set, isConfirmed: boolean) => {
  get(pendingConfirmationAtom)?.resolve(isConfirmed);
  set(pendingConfirmationAtom, null);
});

export const requestConfirmationAtom = atom(null, (_get, set, request: ConfirmationRequest) => {
  set(resolveConfirmationAtom, false);
  return new Promise<boolean>((resolve) => set(pendingConfirmationAtom, { ...request, resolve }));
});
