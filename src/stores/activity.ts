import { atom } from 'jotai';

import {
  selectOpenScreen,
  type ChosenScreen,
  type IdleState,
} from '@/domain/tablet/selectActiveScreen';
import { SECOND_MS } from '@/domain/time';

import { audioClaimsAtom, audioOwnerAtom, type AudioOwner } from './audio';
import { nowAtom, tickClockAtom } from './clock';
import { isNightAtom, tabletSettingsAtom } from './tablet';

const chosenScreenAtom = atom<ChosenScreen | null>(null);
const lastActivityAtAtom = atom(0);
export const lastTouchAtAtom = atom(0);

// The absolute value makes a clock that was set back count as idleness, not as future activity.
export const timeSinceTouchAtom = atom((get) => Math.abs(get(nowAtom) - get(lastTouchAtAtom)));

export const idleStateAtom = atom((get): IdleState => ({
  chosenScreen: get(chosenScreenAtom),
  isNight: get(isNightAtom),
  isPlaying: get(audioOwnerAtom) !== null,
  idleMs: Math.abs(get(nowAtom) - get(lastActivityAtAtom)),
  idleDelayMs: get(tabletSettingsAtom).idle_delay_s * SECOND_MS,
}));

/** Restarts the idle time, without reopening a chosen screen that has already closed. */
export const recordActivityAtom = atom(null, (get, set) => {
  set(tickClockAtom);
  set(chosenScreenAtom, selectOpenScreen(get(idleStateAtom)));
  set(lastActivityAtAtom, get(nowAtom));
});

export const recordTouchAtom = atom(null, (get, set) => {
  set(recordActivityAtom);
  set(lastTouchAtAtom, get(nowAtom));
});

/** How many prompts and resting screens have been dismissed. `TapBlocker` follows each change. */
export const dismissalCountAtom = atom(0);

export const recordDismissalAtom = atom(null, (get, set) =>
  set(dismissalCountAtom, get(dismissalCountAtom) + 1),
);

/** Opens `screen`, or returns to Home with null. */
export const chooseScreenAtom = atom(null, (_get, set, screen: ChosenScreen | null) => {
  set(recordActivityAtom);
  set(chosenScreenAtom, screen);
});

/** Claims audio, which also keeps the chosen screen open. Returns the release function. */
export const claimAudioAtom = atom(null, (_get, set, owner: AudioOwner): (() => void) => {
  set(recordActivityAtom);
  set(audioClaimsAtom, (claims) => [...claims, owner]);
  return () => {
    set(recordActivityAtom);
    set(audioClaimsAtom, (claims) => claims.filter((_, index) => index !== claims.indexOf(owner)));
  };
});
