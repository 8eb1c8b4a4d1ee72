import type { Page } from '@playwright/test';

/** Text inside an element with one of these test IDs may be truncated, because a tap shows it whole. */
const TRUNCATABLE_SELECTOR = '[data-testid=home-message], [data-testid=reminder-summary]';

/** Lists the texts that are truncated, or that extend past their outlined card or the window. */
export function findClippedTexts(page: Page): Promise<string[]> {
  return page
    .locator('[dir=auto]:not(input):visible')
    .evaluateAll((elements, truncatableSelector) => {
      const findCard = (element: Element | null): Element =>
        element === null || getComputedStyle(element).borderBottomWidth !== '0px'
          ? (element ?? document.body)
          : findCard(element.parentElement);

      return elements.flatMap((element) => {
        const text = String(element.textContent).slice(0, 40);
        // Glyphs extend a little past their line box.
        const tolerance = parseFloat(getComputedStyle(element).fontSize) / 4;
        const isTruncated =
          element.scrollWidth > element.clientWidth + 1 ||
          element.scrollHeight > element.clientHeight + tolerance;
        if (isTruncated && !element.closest(truncatableSelector)) return [`truncated: ${text}`];

        const box = element.getBoundingClientRect();
        const card = findCard(element.parentElement).getBoundingClientRect();
        const overflow = Math.max(
          card.left - box.left,
          card.top - box.top,
          box.right - Math.min(card.right, innerWidth),
          box.bottom - Math.min(card.bottom, innerHeight),
        );
        return overflow > 1 ? [`overflows: ${text}`] : [];
      });
    }, TRUNCATABLE_SELECTOR);
}

/** Lists the pairs of texts and outlined cards that overlap, although neither contains the other. */
export function findOverlaps(page: Page): Promise<string[]> {
  return page.locator('#root div:visible').evaluateAll((elements) => {
    const parts = elements.filter(
      (element) =>
        element.matches('[dir=auto]') || getComputedStyle(element).borderBottomWidth !== '0px',
    );
    const describePart = (element: Element) => String(element.textContent).slice(0, 30) || 'icon';

    return parts.flatMap((first, index) =>
      parts.slice(index + 1).flatMap((second) => {
        const firstBox = first.getBoundingClientRect();
        const secondBox = second.getBoundingClientRect();
        const overlap = Math.min(
          Math.min(firstBox.right, secondBox.right) - Math.max(firstBox.left, secondBox.left),
          Math.min(firstBox.bottom, secondBox.bottom) - Math.max(firstBox.top, secondBox.top),
        );
        return overlap > 2 && !first.contains(second)
          ? [`overlap: ${describePart(first)} and ${describePart(second)}`]
          : [];
      }),
    );
  });
}
