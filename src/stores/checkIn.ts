import { atom } from 'jotai';

import {
  checkInSessionSchema,
  selectActiveSession,
  type CheckInProgress,
} from '@/domain/checkIn/session';

import { nowAtom } from './clock';
import { createPersistedAtom } from './persistence';
import { dueCheckInAtom } from './reminderAtoms';

export const checkInSessionsAtom = createPersistedAtom(
  'checkInSessions',
  checkInSessionSchema.array(),
  [],
);

const activeSessionAtom = atom((get) =>
  selectActiveSession(get(checkInSessionsAtom), get(nowAtom)),
);

/** The check-in on screen: the one being answered, or else one that has fallen due. */
export const checkInProgressAtom = atom((get): CheckInProgress | null => {
  const session = get(activeSessionAtom);
  if (session) return session;
  const occurrence = get(dueCheckInAtom);
  return occurrence && { date: occurrence.localDate, questions: occurrence.questions, answers: {} };
});

export const isCheckInActiveAtom = atom((get) => get(checkInProgressAtom) !== null);
