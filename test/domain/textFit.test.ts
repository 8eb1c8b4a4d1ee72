import { computeTextFit, splitIntoPages } from '@/domain/textFit';

const BOX = {
  width: 600,
  height: 200,
  maxLineCount: 99,
  minFontSize: 26,
  maxFontSize: 78,
  lineHeightRatio: 1.2,
};

test('short text keeps the maximum font size', () => {
  expect(computeTextFit({ ...BOX, text: 'Pill' }).fontSize).toBe(78);
});

test('a long word shrinks instead of being split', () => {
  const { fontSize } = computeTextFit({ ...BOX, text: 'Hydrochlorothiazide' });
  expect(fontSize).toBeGreaterThan(26);
  expect(fontSize).toBeLessThan(78);
});

test('line breaks count toward the height', () => {
  expect(computeTextFit({ ...BOX, text: 'a\nb\nc\nd' })).toEqual({ fontSize: 41, lineCount: 4 });
});

test('text that cannot fit is limited to the lines that the box holds', () => {
  const text = 'word '.repeat(200);
  expect(computeTextFit({ ...BOX, text })).toEqual({ fontSize: 26, lineCount: 6 });
});

describe('splitIntoPages', () => {
  const PAGE_BOX = { width: 600, height: 200, fontSize: 26, lineHeightRatio: 1.2 };

  test('text that fits is one page', () => {
    expect(splitIntoPages('See you at noon', PAGE_BOX)).toEqual(['See you at noon']);
  });

  test('each page is filled before the next, and no word is lost', () => {
    const pages = splitIntoPages('word '.repeat(100).trim(), PAGE_BOX);
    expect(pages.map((page) => page.split(' ').length)).toEqual([48, 48, 4]);
  });
});
