import type { ElementHandle, Page } from '@playwright/test';

const CONTROL_SELECTOR =
  ':is([role=button], [role=checkbox], [role=link], [role=radio], [role=slider], [role=switch], [role=tab], input, textarea):visible';

/**
 * Lists the controls that are smaller than `minSize` or lie outside the window. With `canScroll`,
 * a control inside a scroll view may lie outside.
 */
export function findTargetViolations(
  page: Page,
  minSize: number,
  canScroll: boolean,
): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, limits) => {
      const isInScrollView = (element: Element | null): boolean =>
        element !== null &&
        (/auto|scroll/.test(getComputedStyle(element).overflowY) ||
          isInScrollView(element.parentElement));

      return controls.flatMap((control) => {
        const { width, height, right, bottom } = control.getBoundingClientRect();
        const label = control.getAttribute('aria-label');
        if (Math.round(Math.min(width, height)) < limits.minSize) {
          return [`too small: ${label} is ${Math.round(width)}x${Math.round(height)}`];
        }
        const isReachable = limits.canScroll && isInScrollView(control.parentElement);
        const isClipped = right > innerWidth + 1 || (bottom > innerHeight + 1 && !isReachable);
        return isClipped ? [`clipped: ${label}`] : [];
      });
    },
    { minSize, canScroll },
  );
}

/** Lists the words of up to 12 letters that are split over two lines for lack of width. */
export function findTextViolations(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const violations: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      for (const match of String(node.textContent).matchAll(/(?<!\S)\p{L}{2,12}(?!\S)/gu)) {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
        if (lineTops.size > 1) violations.push(`split word: ${match[0]}`);
      }
    }
    return violations;
  });
}

/**
 * Simulates the system's text size setting, which the browser lacks, until the returned style tag
 * is removed. It approximates the app's limits: 1.3 for headings and tabs, 1 for decorative text,
 * and 1.1 in a `CardGrid`, which changes to one column above that.
 */
export async function enlargeText(page: Page, fontScale: number): Promise<ElementHandle> {
  const rules = await page.locator('[dir=auto]:visible').evaluateAll(
    (elements, maxScale) =>
      elements.map((element, index) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        let scale = maxScale;
        if (element.closest('[role=heading], [role=tab]')) scale = 1.3;
        if (element.closest('[data-testid=card-grid]')) scale = 1.1;
        if (element.closest('[aria-hidden=true]')) scale = 1;
        element.setAttribute('data-text-index', String(index));
        return `[data-text-index="${index}"] {
          font-size: calc(${fontSize} * ${scale}) !important;
          line-height: calc(${lineHeight} * ${scale}) !important;
        }`;
      }),
    fontScale,
  );
  return page.addStyleTag({ content: rules.join('\n') });
}
