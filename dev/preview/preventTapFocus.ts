/** A tap on a phone does not move the focus, so it neither closes the keyboard nor re-renders. */
export function preventTapFocus(): void {
  window.addEventListener('mousedown', (event) => {
    if (event.target instanceof Element && event.target.closest('#root [tabindex]')) {
      if (!(event.target instanceof HTMLInputElement)) event.preventDefault();
    }
  });
}
