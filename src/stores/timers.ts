import { atom } from 'jotai';

export const isTimerRingingAtom = atom(false);
