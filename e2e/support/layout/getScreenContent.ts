export interface ScreenContent {
  controls: Element[];
  texts: { node: Text; element: Element }[];
}

/** Returns what the user can reach: the topmost modal if one is open, otherwise the screen. */
export function getScreenContent(): ScreenContent {
  const roles = 'button link checkbox radio switch tab menuitem option slider spinbutton textbox';
  const controlSelector = [
    'button, a[href], input, textarea, select, [tabindex="0"]',
    ...roles.split(' ').map((role) => `[role="${role}"]`),
  ].join(', ');

  function isExposed(element: Element): boolean {
    return (
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
      !element.closest('[aria-hidden="true"], [inert]')
    );
  }

  const modals = [...document.querySelectorAll('[aria-modal="true"]')].filter(isExposed);
  const root = modals.at(-1) ?? document.body;
  const elements = [...root.querySelectorAll('*')].filter(isExposed);
  return {
    controls: elements.filter((element) => element.matches(controlSelector)),
    texts: [root, ...elements].flatMap((element) =>
      [...element.childNodes]
        .filter((node): node is Text => node instanceof Text && node.data.trim() !== '')
        .map((node) => ({ node, element })),
    ),
  };
}
