import type { SharedFile } from '../fakes/createFakeSharing';

const MAX_TEXT_LENGTH = 20_000;

interface ShareSheetFile extends SharedFile {
  name: string;
  content: string | Uint8Array;
}

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

/** Simulates the system share sheet. Resolves when the user closes it. */
export function showShareSheet({ name, content, title, type }: ShareSheetFile): Promise<void> {
  const isText = typeof content === 'string';
  const blob = new Blob([isText ? content : new Uint8Array(content)], {
    type: type === 'png' ? 'image/png' : 'application/octet-stream',
  });
  const url = URL.createObjectURL(blob);
  const dialog = createElement('dialog', {
    className: 'share-sheet',
    role: 'dialog',
    ariaLabel: 'Share sheet',
    ariaModal: 'true',
  });

  dialog.append(createElement('strong', { textContent: title }));
  if (type === 'png') dialog.append(createElement('img', { src: url, alt: 'Shared image' }));
  else dialog.append(createElement('p', { textContent: name }));
  if (isText) {
    dialog.append(createElement('pre', { textContent: content.slice(0, MAX_TEXT_LENGTH) }));
  }
  dialog.append(
    createElement('a', { href: url, download: name, textContent: 'Download' }),
    createElement('button', { textContent: 'Close', onclick: () => dialog.close() }),
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      URL.revokeObjectURL(url);
      resolve();
    };
  });
}
