import { atom } from 'jotai';

import {
  cancelHelpRequest,
  getHelpMessage,
  helpRequestSchema,
  selectActiveHelpRequest,
  selectHelpPhase,
  startHelpRequest,
} from '@/domain/help';

import { recordDismissalAtom } from './activity';
import { nowAtom, tickClockAtom } from './clock';
import { isOfflineAtom } from './connection';
import { createPersistedAtom } from './persistence';
import { servicesAtom } from './services';
import { tabletSettingsAtom } from './tablet';

export const helpRequestsAtom = createPersistedAtom('helpRequests', helpRequestSchema.array(), []);

/** Whether the latest report reached the server. Null until one has been attempted. */
export const isHelpDeliveredAtom = atom<boolean | null>(null);

export const helpPhaseAtom = atom((get) => selectHelpPhase(get(helpRequestsAtom), get(nowAtom)));

export const activeHelpRequestAtom = atom((get) =>
  selectActiveHelpRequest(get(helpRequestsAtom), get(nowAtom)),
);

export const helpMessageAtom = atom((get) => {
  const request = get(activeHelpRequestAtom);
  if (!request) return null;
  return getHelpMessage(request, {
    isServerReachable: get(isHelpDeliveredAtom) ?? !get(isOfflineAtom),
    emergencyNumber: get(tabletSettingsAtom).emergency_number,
    now: get(nowAtom),
  });
});

export const startHelpAtom = atom(null, (get, set) => {
  set(tickClockAtom);
  const id = get(servicesAtom).createId();
  void set(helpRequestsAtom, (requests) => startHelpRequest(requests, id, get(nowAtom)));
});

/** Serves both Cancel and "I'm OK". */
export const cancelHelpAtom = atom(null, (get, set) => {
  set(recordDismissalAtom);
  void set(helpRequestsAtom, (requests) => cancelHelpRequest(requests, get(nowAtom)));
});
