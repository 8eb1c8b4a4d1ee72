import fc from 'fast-check';

import { selectNextSlide, type SlideshowPass } from '@/domain/photos/slideshow';

const NOW_MS = Date.parse('2027-01-11T12:00:00Z');
const IN_ORDER = { shuffle: false, nowMs: NOW_MS, randomValue: 0 };

function buildPhotos(ids: string) {
  return [...ids].map((id) => ({ id, created_at: '2026-01-01T00:00:00Z' }));
}

function playSlides(ids: string, shuffle: boolean, randomValues: number[]) {
  let pass: SlideshowPass = [];
  return randomValues.map((randomValue) => {
    const slide = selectNextSlide(buildPhotos(ids), pass, { shuffle, nowMs: NOW_MS, randomValue });
    pass = slide?.pass ?? [];
    return slide?.photo.id;
  });
}

const twelveRandomValues = fc.array(fc.double({ min: 0, max: 0.999, noNaN: true }), {
  minLength: 12,
  maxLength: 12,
});

test('without shuffle, the photos repeat in order', () => {
  expect(playSlides('abc', false, Array(7).fill(0.5)).join('')).toBe('abcabca');
});

test('a shuffled pass shows every photo once', () => {
  fc.assert(
    fc.property(twelveRandomValues, (randomValues) => {
      const ids = playSlides('abcd', true, randomValues);
      const passes = [0, 4, 8].map((start) => ids.slice(start, start + 4).sort());
      expect(passes).toEqual(Array(3).fill([...'abcd']));
    }),
  );
});

test('a shuffled photo never follows itself', () => {
  fc.assert(
    fc.property(twelveRandomValues, (randomValues) => {
      expect(playSlides('abc', true, randomValues).join('')).not.toMatch(/(.)\1/);
    }),
  );
});

test('a photo added in the last day is shuffled first', () => {
  const photos = [...buildPhotos('ab'), { id: 'new', created_at: '2027-01-11T08:00:00Z' }];

  expect(selectNextSlide(photos, [], { ...IN_ORDER, shuffle: true })?.photo.id).toBe('new');
});

test('deleting a photo that was shown does not restart the pass', () => {
  expect(selectNextSlide(buildPhotos('acd'), ['a', 'b'], IN_ORDER)?.photo.id).toBe('c');
});

test('a single photo repeats', () => {
  expect(playSlides('a', true, [0, 0])).toEqual(['a', 'a']);
});

test('there is no slide without photos', () => {
  expect(selectNextSlide([], ['a'], IN_ORDER)).toBeNull();
});
