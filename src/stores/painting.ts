import { atom } from 'jotai';

export interface Stroke {
  color: string;
  /** An SVG path in the canvas's own coordinates. */
  path: string;
}

export interface Painting {
  strokes: Stroke[];
  stepIndex: number;
}

export const EMPTY_PAINTING: Painting = { strokes: [], stepIndex: 0 };

/** Unsent paintings by guide title. They outlive the screen, so an interruption loses nothing. */
export const paintingsAtom = atom<Record<string, Painting>>({});

export const openPaintingTitleAtom = atom<string | null>(null);
