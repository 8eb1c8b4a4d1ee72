import { atom } from 'jotai';

import { SECOND_MS } from '@/domain/time';
import { findRingingTimer, RING_DURATION_MS, timerSchema, type Timer } from '@/domain/voice/timers';

import { getCurrentTime, nowAtom } from './clock';
import { createPersistedAtom } from './persistence';
import { servicesAtom } from './services';

export const timersAtom = createPersistedAtom('timers', timerSchema.array(), []);

export const ringingTimerAtom = atom((get) => findRingingTimer(get(timersAtom), get(nowAtom)));

export const isTimerRingingAtom = atom((get) => get(ringingTimerAtom) !== null);

/** Also drops the timers that rang unanswered. */
export const startTimerAtom = atom(
  null,
  (get, set, { label, durationS }: Pick<Timer, 'label' | 'durationS'>) => {
    const now = getCurrentTime(get);
    const id = get(servicesAtom).createId();
    return set(timersAtom, (timers) => [
      ...timers.filter(({ endsAt }) => now < endsAt + RING_DURATION_MS),
      { id, label, durationS, endsAt: now + durationS * SECOND_MS },
    ]);
  },
);

export const deleteTimersAtom = atom(null, (_get, set, ids: string[]) =>
  set(timersAtom, (timers) => timers.filter(({ id }) => !ids.includes(id))),
);
