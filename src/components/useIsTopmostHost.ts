import { useAtom, type PrimitiveAtom } from 'jotai';
import { useEffect, useId } from 'react';

/**
 * Returns whether the caller is the most recently mounted host registered in `hostIdsAtom`.
 * A native modal covers the root's hosts, so each sheet mounts its own and only one renders.
 */
export function useIsTopmostHost(hostIdsAtom: PrimitiveAtom<string[]>): boolean {
  const hostId = useId();
  const [hostIds, setHostIds] = useAtom(hostIdsAtom);

  useEffect(() => {
    setHostIds((ids) => [...ids, hostId]);
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
  }, [hostId, setHostIds]);

  return hostIds.at(-1) === hostId;
}
