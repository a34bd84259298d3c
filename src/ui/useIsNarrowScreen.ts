import { useContentWidth } from './layout';

const NARROW_CONTENT_WIDTH = 330;

export function useIsNarrowScreen(): boolean {
  return useContentWidth() < NARROW_CONTENT_WIDTH;
}
