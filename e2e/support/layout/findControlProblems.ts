import type { ScreenContent } from './getScreenContent';

/** Finds controls that have no accessible name or are too small to tap. */
export function findControlProblems({ controls, texts }: ScreenContent): string[] {
  const MIN_TARGET_SIZE = 44;

  function getAccessibleName(control: Element): string {
    const labelId = control.getAttribute('aria-labelledby');
    const source = (labelId && document.getElementById(labelId)) || control;
    const ownText = texts
      .filter(({ element }) => source.contains(element))
      .map(({ node }) => node.data)
      .join(' ');
    const childLabel = control.querySelector('[aria-label]:not([aria-hidden="true"])')?.ariaLabel;
    return (control.ariaLabel || ownText || childLabel || '').trim();
  }

  return controls.flatMap((control) => {
    const problems: string[] = [];
    const name = getAccessibleName(control);
    const box = control.getBoundingClientRect();
    const [width, height] = [Math.round(box.width), Math.round(box.height)];
    if (!name) {
      const role = control.role ?? control.localName;
      problems.push(`no accessible name: ${role} at ${Math.round(box.x)},${Math.round(box.y)}`);
    }
    if (Math.min(width, height) < MIN_TARGET_SIZE && !control.closest('[data-testid=dense-grid]')) {
      problems.push(`small touch target: "${name}" is ${width}x${height}`);
    }
    return problems;
  });
}
