import { atom } from 'jotai';

export const helpPhaseAtom = atom<'idle' | 'countdown' | 'screen' | 'banner'>('idle');
