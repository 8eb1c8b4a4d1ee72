interface TextFitRequest {
  text: string;
  width: number;
  height: number;
  maxLineCount: number;
  minFontSize: number;
  maxFontSize: number;
  lineHeightRatio: number;
}

interface TextBox {
  width: number;
  height: number;
  fontSize: number;
  lineHeightRatio: number;
}

interface TextFit {
  fontSize: number;
  /** The number of lines that the box holds at `fontSize`. */
  lineCount: number;
}

/** Upper estimates of Space Grotesk Bold's advance widths in em; the first match applies. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ iIjl.,:;'!|]/, 0.3],
  [/[frt1()-]/, 0.46],
  [/[mwMW@%]/, 0.9],
  [/[a-z]/, 0.62],
  [/[ -\u052f\u2010-\u2027]/, 0.68],
];
const FULL_CHARACTER_WIDTH = 1.2;

function estimateWidth(text: string): number {
  return [...text].reduce(
    (width, character) =>
      width +
      (CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? FULL_CHARACTER_WIDTH),
    0,
  );
}

/** Returns Infinity when a word is wider than `lineWidth`, so that words are not split. */
function countWrappedLines(wordWidths: number[], lineWidth: number): number {
  const spaceWidth = estimateWidth(' ');
  let lineCount = 1;
  let usedWidth = 0;
  for (const wordWidth of wordWidths) {
    if (wordWidth > lineWidth) return Infinity;
    if (usedWidth + wordWidth > lineWidth) {
      lineCount += 1;
      usedWidth = 0;
    }
    usedWidth += wordWidth + spaceWidth;
  }
  return lineCount;
}

/** Returns the largest font size at which `text` fits the box, or `minFontSize` if none does. */
export function computeTextFit(request: TextFitRequest): TextFit {
  const { text, width, height, maxLineCount, minFontSize, maxFontSize, lineHeightRatio } = request;
  const paragraphs = text.split('\n').map((paragraph) => paragraph.split(' ').map(estimateWidth));

  for (let fontSize = Math.floor(maxFontSize); ; fontSize -= 1) {
    const availableLineCount = Math.min(
      maxLineCount,
      Math.floor(height / (fontSize * lineHeightRatio)),
    );
    const requiredLineCount = paragraphs.reduce(
      (sum, wordWidths) => sum + countWrappedLines(wordWidths, width / fontSize),
      0,
    );
    if (requiredLineCount <= availableLineCount || fontSize <= minFontSize) {
      return { fontSize, lineCount: Math.max(1, availableLineCount) };
    }
  }
}

/** Splits `text` between words into pages that each fit `box`. A page has at least one word. */
export function splitIntoPages(text: string, box: TextBox): string[] {
  const maxLineCount = Math.floor(box.height / (box.fontSize * box.lineHeightRatio));
  const lineWidth = box.width / box.fontSize;
  const pages: string[][] = [];
  let wordWidths: number[] = [];
  for (const word of text.split(' ')) {
    const page = pages.at(-1);
    // A word that is wider than the line takes the whole line.
    const wordWidth = Math.min(estimateWidth(word), lineWidth);
    wordWidths.push(wordWidth);
    if (page && countWrappedLines(wordWidths, lineWidth) <= maxLineCount) {
      page.push(word);
    } else {
      pages.push([word]);
      wordWidths = [wordWidth];
    }
  }
  return pages.map((words) => words.join(' '));
}
