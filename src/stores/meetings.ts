import { atom } from 'jotai';

export const activeMeetingAtom = atom(null);
