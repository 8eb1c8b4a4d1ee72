import { atom } from 'jotai';

export const isCallActiveAtom = atom(false);
