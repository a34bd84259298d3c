import type { ScreenContent } from './getScreenContent';

type Color = [red: number, green: number, blue: number, alpha: number];

/**
 * Finds text whose WCAG contrast ratio is under 4.5. Its background is every earlier element that
 * covers its center, including SVG shapes. Text on a gradient and disabled controls are exempt.
 */
export function findContrastProblems({ texts }: ScreenContent): string[] {
  const MIN_RATIO = 4.5;

  function getOpacity(element: Element | null): number {
    if (!element) return 1;
    return Number(getComputedStyle(element).opacity) * getOpacity(element.parentElement);
  }

  /** Returns null for a gradient or pattern. */
  function getColor(element: Element, property: 'color' | 'backgroundColor'): Color | null {
    const style = getComputedStyle(element);
    const isShape =
      element instanceof SVGGeometryElement || element instanceof SVGTextContentElement;
    const value = isShape ? style.fill : style[property];
    if (value.startsWith('url')) return null;
    if (property === 'backgroundColor' && style.backgroundImage !== 'none') return null;
    const [red = 0, green = 0, blue = 0, alpha = 1] = value.match(/[\d.]+/g)?.map(Number) ?? [];
    const opacity = value === 'none' ? 0 : Number(isShape ? style.fillOpacity : 1);
    return [red, green, blue, alpha * opacity * getOpacity(element)];
  }

  function blendColors(bottom: Color | null, top: Color | null): Color | null {
    if (top?.[3] === 1) return top;
    if (!bottom || !top) return null;
    const blendChannel = (index: 0 | 1 | 2) => top[index] * top[3] + bottom[index] * (1 - top[3]);
    return [blendChannel(0), blendChannel(1), blendChannel(2), 1];
  }

  function getLuminance([red, green, blue]: Color): number {
    const linearize = (channel: number) =>
      channel <= 10 ? channel / 255 / 12.92 : ((channel / 255 + 0.055) / 1.055) ** 2.4;
    return 0.2126 * linearize(red) + 0.7152 * linearize(green) + 0.0722 * linearize(blue);
  }

  function containsPoint(element: Element, point: DOMPoint): boolean {
    if (element instanceof SVGGeometryElement) {
      return element.isPointInFill(point.matrixTransform(element.getScreenCTM()?.inverse()));
    }
    const { left, right, top, bottom } = element.getBoundingClientRect();
    return point.x >= left && point.x <= right && point.y >= top && point.y <= bottom;
  }

  /** Whether an ancestor of `element` that does not contain `other` clips it at `point`. */
  function isClipped(element: Element, other: Element, point: DOMPoint): boolean {
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      if (parent.contains(other)) break;
      const isClipping = getComputedStyle(parent).overflow !== 'visible';
      if (isClipping && !containsPoint(parent, point)) return true;
    }
    return false;
  }

  function isBehind(layer: Element, element: Element, point: DOMPoint): boolean {
    if (layer.contains(element)) return true;
    if (!(layer.compareDocumentPosition(element) & Node.DOCUMENT_POSITION_FOLLOWING)) return false;
    if (!containsPoint(layer, point)) return false;
    // A scroll view clips its rows, so they overlap neither its header nor its footer.
    return !isClipped(layer, element, point) && !isClipped(element, layer, point);
  }

  const layers = [...document.querySelectorAll('*')]
    .filter((layer) => !(layer instanceof SVGTextContentElement) && !layer.closest('defs'))
    .filter((layer) => layer.checkVisibility({ visibilityProperty: true }))
    .map((layer) => ({ layer, color: getColor(layer, 'backgroundColor') }))
    .filter(({ color }) => color?.[3] !== 0);

  return texts.flatMap(({ node, element }) => {
    if (element.closest('[aria-disabled="true"], :disabled')) return [];
    const range = new Range();
    range.selectNodeContents(node);
    const box = range.getBoundingClientRect();
    // The range of truncated text extends past its element, over other backgrounds.
    const { left, right } = element.getBoundingClientRect();
    const centerX = (Math.max(box.left, left) + Math.min(box.right, right)) / 2;
    const center = new DOMPoint(centerX, box.y + box.height / 2);

    const background = layers
      .filter(({ layer }) => isBehind(layer, element, center))
      .map(({ color }) => color)
      .reduce(blendColors, [255, 255, 255, 1]);
    const foreground = blendColors(background, getColor(element, 'color'));
    if (!background || !foreground) return [];

    const luminances = [getLuminance(background), getLuminance(foreground)];
    const ratio = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    return ratio < MIN_RATIO ? [`low contrast: "${node.data}" is ${ratio.toFixed(2)}:1`] : [];
  });
}
