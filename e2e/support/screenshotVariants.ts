import { PHONE, SMALL_PHONE, TABLET, type ColorScheme, type Display } from './displays';
import type { CatalogEntry } from './screenStates';

export const SCREENSHOT_DIRECTORY = 'output/screenshots';

export const SCREENSHOT_VARIANTS: { display: Display; colorSchemes: ColorScheme[] }[] = [
  { display: PHONE, colorSchemes: ['light', 'dark'] },
  { display: SMALL_PHONE, colorSchemes: ['light', 'dark'] },
  { display: TABLET, colorSchemes: ['light'] },
];

export function getScreenshotPath(
  { feature, name }: CatalogEntry,
  { width, height }: Display,
  colorScheme: ColorScheme,
): string {
  const slug = name.toLowerCase().replace(/[^a-z0-9]+/g, '-');
  return `${SCREENSHOT_DIRECTORY}/${feature}/${slug}-${width}x${height}-${colorScheme}.png`;
}
