import { atom, useSetAtom } from 'jotai';
import { AccessibilityInfo } from 'react-native';

export interface Toast {
  tone: 'success' | 'error' | 'info';
  message: string;
}

/** A new toast replaces the current one. */
export const currentToastAtom = atom<Toast | null>(null);

export const showToastAtom = atom(null, (_get, set, toast: Toast) => {
  AccessibilityInfo.announceForAccessibility(toast.message);
  set(currentToastAtom, toast);
});

export function useShowToast(): (toast: Toast) => void {
  return useSetAtom(showToastAtom);
}
