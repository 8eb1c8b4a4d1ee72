import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { claimAudioAtom } from '@/stores/activity';
import { audioOwnerAtom, type AudioOwner } from '@/stores/audio';

/** Claims audio for `owner` while `isClaimed`. Returns whether `owner` may play now. */
export function useAudioClaim(owner: AudioOwner, isClaimed = true): boolean {
  const claimAudio = useSetAtom(claimAudioAtom);
  useEffect(() => (isClaimed ? claimAudio(owner) : undefined), [claimAudio, owner, isClaimed]);
  return useAtomValue(audioOwnerAtom) === owner && isClaimed;
}
