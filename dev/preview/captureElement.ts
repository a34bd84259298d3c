import { toBlob } from 'html-to-image';

/** Returns a PNG of `view`. In react-native-web, a view's ref is its DOM element. */
export async function captureElement(view: unknown): Promise<Uint8Array> {
  if (!(view instanceof HTMLElement)) throw new Error('view must be a mounted DOM element');
  const image = await toBlob(view, { pixelRatio: 3 });
  if (!image) throw new Error(`Cannot encode a view of ${view.offsetWidth}x${view.offsetHeight}`);
  return new Uint8Array(await image.arrayBuffer());
}
