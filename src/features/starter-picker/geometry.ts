import { createRange, sumValues } from '../../scoring/numbers';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A finger's ring must show around the fingertip. Eight markers must fit a small phone. */
export const RING_SIZES = { fingers: 116, markers: 80 };
/** Keeps the winner's enlarged ring inside the surface. */
const RING_MARGIN = 15;

/** Positions are fractions of the touch surface, so that they survive a change of its size. */
const MARKER_POSITIONS: Point[] = createRange(0, 7).map((index) => ({
  x: 0.5 + 0.34 * Math.sin((index * Math.PI) / 4),
  y: 0.5 - 0.34 * Math.cos((index * Math.PI) / 4),
}));

/** Converts `position` to points, moved inward so that the whole ring is on the surface. */
export function getRingCenter(position: Point, surface: Size, ringSize: number): Point {
  'worklet';
  const inset = ringSize / 2 + RING_MARGIN;
  return {
    x: Math.max(inset, Math.min(surface.width - inset, position.x * surface.width)),
    y: Math.max(inset, Math.min(surface.height - inset, position.y * surface.height)),
  };
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns the position on a circle that is farthest from all of `usedPositions`. */
export function findFreePosition(usedPositions: Point[]): Point {
  const getClearance = (position: Point): number =>
    Math.min(...usedPositions.map((used) => getDistance(position, used)));
  return MARKER_POSITIONS.reduce((best, position) =>
    getClearance(position) > getClearance(best) ? position : best,
  );
}

/** Sorts clockwise around the centroid, so that the spin travels in a circle. */
export function sortClockwise<Item extends { position: Point }>(items: Item[]): Item[] {
  const centerX = sumValues(items.map(({ position }) => position.x)) / items.length;
  const centerY = sumValues(items.map(({ position }) => position.y)) / items.length;
  const getAngle = ({ position }: Item): number =>
    Math.atan2(position.y - centerY, position.x - centerX);
  return [...items].sort((first, second) => getAngle(first) - getAngle(second));
}
