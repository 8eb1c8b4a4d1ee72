import { atom } from 'jotai';

export const hasPhotosAtom = atom(false);
