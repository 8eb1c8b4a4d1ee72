import { atom } from 'jotai';
import { z } from 'zod';

import { DAY_MS } from '@/domain/time';

import { currentMinuteAtom } from './clock';
import { createPersistedAtom } from './persistence';
import { tabletProfileAtom } from './tablet';

export const isSetupFinishedAtom = createPersistedAtom('isSetupFinished', z.boolean(), false);

/** Outlives the screen, which closes when idle while the caregiver is in the system settings. */
export const setupStepIndexAtom = atom(0);

/** Home offers the checklist for one day after pairing, so that it is not left to the recipient. */
export const isSetupPendingAtom = atom((get) => {
  const pairedAt = get(tabletProfileAtom)?.paired_at;
  if (!pairedAt || get(isSetupFinishedAtom)) return false;
  return get(currentMinuteAtom) - Date.parse(pairedAt) < DAY_MS;
});
