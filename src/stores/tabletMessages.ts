import { atom } from 'jotai';

export const hasNewMessageAtom = atom(false);
