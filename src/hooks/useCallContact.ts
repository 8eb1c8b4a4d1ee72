import { useSetAtom } from 'jotai';

import { startCallAtom, type CallableContact } from '@/stores/call';

/** Returns a function that starts a video call from the tablet. */
export function useCallContact(): (contact: CallableContact) => void {
  const startCall = useSetAtom(startCallAtom);
  return ({ account_id, display_name }) => startCall({ account_id }, display_name);
}
