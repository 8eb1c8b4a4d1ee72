/** A vertical extent in the coordinates of a scroll view's content. */
export interface VerticalSpan {
  top: number;
  height: number;
}

const MARGIN = 12;

/** The nearest offset at which `viewport` shows all of `target`, or its top if it is too tall. */
export function getRevealingOffset(target: VerticalSpan, viewport: VerticalSpan): number {
  const bottomAlignedOffset = target.top + target.height + MARGIN - viewport.height;
  const topAlignedOffset = target.top - MARGIN;
  return Math.max(0, Math.min(topAlignedOffset, Math.max(bottomAlignedOffset, viewport.top)));
}
