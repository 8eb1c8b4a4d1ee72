import brainTeasers from '../../../assets/companion/brain-teasers.json';
import conversationPrompts from '../../../assets/companion/conversation-prompts.json';
import jokes from '../../../assets/companion/jokes.json';
import paintColors from '../../../assets/companion/paint-colors.json';
import paintingGuides from '../../../assets/companion/painting-guides.json';
import trivia from '../../../assets/companion/trivia.json';

export const CONTENT_SETS = {
  chat: conversationPrompts,
  joke: jokes,
  trivia,
  teaser: brainTeasers,
};
export const PAINT_COLORS = paintColors;
export const PAINTING_GUIDES = paintingGuides;

export type ContentSetName = keyof typeof CONTENT_SETS;
export type TriviaQuestion = (typeof trivia)[number];
export type BrainTeaser = (typeof brainTeasers)[number];
export type PaintingGuide = (typeof paintingGuides)[number];

/**
 * Picks an index below `itemCount` that is not in `usedIndexes`; `random` is in [0, 1). Once all
 * are used, a new pass starts, and never with the item that ended the last one.
 */
export function drawUnusedIndex(
  itemCount: number,
  usedIndexes: number[],
  random: number,
): { index: number; usedIndexes: number[] } {
  const allIndexes = Array.from({ length: itemCount }, (_, index) => index);
  const unusedIndexes = allIndexes.filter((index) => !usedIndexes.includes(index));
  const isUsedUp = unusedIndexes.length === 0;
  const candidates = isUsedUp
    ? allIndexes.filter((index) => index !== usedIndexes.at(-1))
    : unusedIndexes;
  const index = candidates[Math.floor(random * candidates.length)] ?? 0;
  return { index, usedIndexes: isUsedUp ? [index] : [...usedIndexes, index] };
}

export function getPaintColor(colorName: string): string {
  const color = PAINT_COLORS.find(({ name }) => name === colorName);
  if (!color) throw new RangeError(`colorName must be in paint-colors.json, got ${colorName}`);
  return color.value;
}
