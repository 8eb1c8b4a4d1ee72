import { atom } from 'jotai';

export const dueRemindersAtom = atom([]);
