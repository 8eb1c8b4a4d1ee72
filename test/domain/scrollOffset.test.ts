import { getRevealingOffset } from '@/domain/scrollOffset';

const VIEWPORT = { top: 300, height: 400 };

test.each([
  ['a visible target keeps the offset', { top: 400, height: 100 }, 300],
  ['a target below is aligned with the bottom', { top: 900, height: 100 }, 612],
  ['a target above is aligned with the top', { top: 100, height: 100 }, 88],
  ['a target taller than the viewport is aligned with the top', { top: 900, height: 600 }, 888],
  ['the offset is never negative', { top: 4, height: 100 }, 0],
])('%s', (_name, target, expectedOffset) => {
  expect(getRevealingOffset(target, VIEWPORT)).toBe(expectedOffset);
});
