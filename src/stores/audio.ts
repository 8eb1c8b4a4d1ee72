import { atom } from 'jotai';

/** From highest to lowest priority. */
const AUDIO_PRIORITY = ['call', 'meeting', 'announcement', 'video', 'class', 'music'] as const;

export type AudioOwner = (typeof AUDIO_PRIORITY)[number];

export const audioClaimsAtom = atom<AudioOwner[]>([]);

/** The claim with the highest priority. Every other claimant stays silent. */
export const audioOwnerAtom = atom(
  (get) => AUDIO_PRIORITY.find((owner) => get(audioClaimsAtom).includes(owner)) ?? null,
);
