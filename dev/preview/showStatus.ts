/** Shows a message of the preview itself, outside the app. Returns a function that removes it. */
export function showStatus(message: string): () => void {
  const paragraph = document.createElement('p');
  Object.assign(paragraph, { id: 'status', role: 'alert', textContent: message });
  document.body.append(paragraph);
  return () => paragraph.remove();
}
