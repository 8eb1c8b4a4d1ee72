import {
  CONTENT_SETS,
  drawUnusedIndex,
  getPaintColor,
  PAINTING_GUIDES,
} from '@/domain/voice/companionContent';
import { presentItem } from '@/domain/voice/dialog/activityReplies';

import { continueDialog } from '../../support/dialog';

describe.each([
  ['joke', 60],
  ['trivia', 100],
  ['teaser', 40],
  ['chat', 60],
] as const)('the %s set', (setName, minItemCount) => {
  const texts = CONTENT_SETS[setName].map((_, index) => String(presentItem(setName, index).text));

  test(`has at least ${minItemCount} different items`, () => {
    expect(new Set(texts).size).toBeGreaterThanOrEqual(minItemCount);
  });

  test('never asks "do you remember" or speaks more than 60 words', () => {
    expect(texts.filter((text) => /remember/i.test(text) || text.split(/\s/).length > 60)).toEqual(
      [],
    );
  });
});

test('of the three choices of each trivia question, only the answer is right', () => {
  CONTENT_SETS.trivia.forEach(({ choices, answer }, index) => {
    const rightChoices = choices.filter((choice) =>
      continueDialog(presentItem('trivia', index), choice).text?.startsWith("That's right"),
    );
    expect([choices.length, rightChoices]).toEqual([3, [answer]]);
  });
});

test('each brain teaser accepts its own answer', () => {
  CONTENT_SETS.teaser.forEach(({ answer }, index) => {
    expect(continueDialog(presentItem('teaser', index), answer).text).toBe(`You got it! ${answer}`);
  });
});

test('no suggested chat reply is taken for a command', () => {
  CONTENT_SETS.chat.forEach(({ replies }, index) => {
    for (const utterance of replies) {
      expect(continueDialog(presentItem('chat', index), utterance).effect).toEqual({
        type: 'chat',
        utterance,
      });
    }
  });
});

test('six painting guides use only colors of the palette', () => {
  const guideColors = PAINTING_GUIDES.map(({ steps }) =>
    steps.map(({ color }) => getPaintColor(color)),
  );

  expect(guideColors).toHaveLength(6);
});

test('no item repeats until the set is used up', () => {
  const usedIndexes = [0.5, 0.5, 0.5, 0.5].reduce<number[]>(
    (indexes, random) => drawUnusedIndex(4, indexes, random).usedIndexes,
    [],
  );

  expect(usedIndexes.sort()).toEqual([0, 1, 2, 3]);
});

test('a new pass does not start with the item that ended the last one', () => {
  expect(drawUnusedIndex(3, [2, 1, 0], 0)).toEqual({ index: 1, usedIndexes: [1] });
});
