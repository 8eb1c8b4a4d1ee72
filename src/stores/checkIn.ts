import { atom } from 'jotai';

export const isCheckInActiveAtom = atom(false);
