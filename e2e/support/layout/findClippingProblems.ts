import type { ScreenContent } from './getScreenContent';

/** Finds content that extends past the screen's sides, and numbers that are clipped or wrapped. */
export function findClippingProblems({ controls, texts }: ScreenContent): string[] {
  const TOLERANCE = 1;
  const screenWidth = document.documentElement.clientWidth;
  const problems: string[] = [];

  /** Returns the range on `axis` that ancestors leave visible, up to the first one that scrolls. */
  function getClipRange(element: Element | null, axis: 'x' | 'y') {
    const range = { start: -Infinity, end: Infinity, isScrollable: false };
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const overflow = getComputedStyle(ancestor).getPropertyValue(`overflow-${axis}`);
      if (/auto|scroll/.test(overflow) || ancestor.matches('[data-testid=scroll-synced]')) {
        return { ...range, isScrollable: true };
      }
      if (overflow === 'visible') continue;
      const box = ancestor.getBoundingClientRect();
      range.start = Math.max(range.start, axis === 'x' ? box.left : box.top);
      range.end = Math.min(range.end, axis === 'x' ? box.right : box.bottom);
    }
    return range;
  }

  function checkOverflow(element: Element, box: DOMRect, label: string): void {
    const { start, end, isScrollable } = getClipRange(element, 'x');
    // Text that an ancestor truncates inside the screen does not overflow.
    const isPastLeft = box.left < -TOLERANCE && start < TOLERANCE;
    const isPastRight = box.right > screenWidth + TOLERANCE && end > screenWidth - TOLERANCE;
    if (!isScrollable && (isPastLeft || isPastRight)) {
      problems.push(`horizontal overflow: "${label}"`);
    }
  }

  function isCutOff(element: Element, range: Range): boolean {
    const lineTops = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
    if (lineTops.size > 1) return true;

    const box = range.getBoundingClientRect();
    const [x, y] = [getClipRange(element, 'x'), getClipRange(element, 'y')];
    // A sentence can lose a whole number to truncation without showing a wrong value.
    const isHidden = box.left >= x.end || box.top + box.height / 2 >= y.end;
    if (isHidden) return !/\p{L}/u.test(element.textContent);

    // Digits occupy about the middle half of their text box.
    const padding = box.height / 4;
    return (
      box.left < x.start - TOLERANCE ||
      box.right > x.end + TOLERANCE ||
      box.top + padding < y.start - TOLERANCE ||
      box.bottom - padding > y.end + TOLERANCE
    );
  }

  for (const control of controls) {
    const label = control.ariaLabel ?? control.textContent;
    checkOverflow(control, control.getBoundingClientRect(), label);
  }
  for (const { node, element } of texts) {
    const range = new Range();
    range.selectNodeContents(node);
    checkOverflow(element, range.getBoundingClientRect(), node.data);

    for (const { 0: number, index } of node.data.matchAll(/(?:(?<!\w)[-−+])?\d+(?:[,.]\d+)*/g)) {
      range.setStart(node, index);
      range.setEnd(node, index + number.length);
      if (isCutOff(element, range)) problems.push(`cut-off number: "${element.textContent}"`);
    }
  }
  return problems;
}
