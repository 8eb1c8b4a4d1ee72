/** Formats a count with a noun whose plural adds "s": "1 photo", "5,000 photos". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}
