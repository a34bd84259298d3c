import { getPipCenters } from '../../components/art/DieFace';
import { createRange } from '../../scoring/numbers';
import { getVisibleFaces, type CubeFace, type Orientation } from './cubeGeometry';
import { FACE_COUNT } from './diceState';

// React Native has no 3D view hierarchy, so a worklet projects the cube to SVG paths. Lengths are in
// a view box of ±1000, where integer coordinates are precise enough and quick to format.
export const CUBE_VIEW_BOX = '-1000 -1000 2000 2000';
export const EDGE_RADIUS = 160;
const HALF_EDGE_LENGTH = 610;
const FACE_HALF_WIDTH = 500;
const FACE_CORNER_RADIUS = 160;
const PIP_RADIUS = 108;
const PIP_OFFSET_SCALE = 11.8;
/** The control point distance of a cubic Bézier quarter circle of radius 1. */
const BEZIER_CIRCLE_RATIO = 0.5523;
const LIGHT_DIRECTION = { x: -0.42, y: 0.62, z: 0.66 };

const PIP_OFFSETS = createRange(1, FACE_COUNT).map((value) =>
  getPipCenters(value).map(({ x, y }) => ({
    u: (x - 50) * PIP_OFFSET_SCALE,
    v: (y - 50) * PIP_OFFSET_SCALE,
  })),
);

export interface FacePaths {
  outline: string;
  pips: string;
  /** The inner cube's face. Stroked with `EDGE_RADIUS`, the three give the rounded silhouette. */
  core: string;
  /** From 0 in full shade to 1 in full light. */
  brightness: number;
}

/** Formats the projection of `u`, `v` along the face and `depth` along its normal. */
function formatPoint(face: CubeFace, u: number, v: number, depth: number): string {
  'worklet';
  const x = face.u.x * u + face.v.x * v + face.normal.x * depth;
  const y = face.u.y * u + face.v.y * v + face.normal.y * depth;
  return `${Math.round(x)} ${Math.round(-y)} `;
}

/** Returns relative commands that start at the top of the square's left edge. */
function formatRoundedSquare(face: CubeFace, halfWidth: number, radius: number): string {
  'worklet';
  const sideLength = 2 * (halfWidth - radius);
  const control = radius * BEZIER_CIRCLE_RATIO;
  let commands = '';
  let side = face;
  for (let index = 0; index < 4; index += 1) {
    commands += `c${formatPoint(side, 0, control, 0)}${formatPoint(side, radius - control, radius, 0)}`;
    commands += `${formatPoint(side, radius, radius, 0)}l${formatPoint(side, sideLength, 0, 0)}`;
    side = { ...side, u: { x: -side.v.x, y: -side.v.y, z: -side.v.z }, v: side.u };
  }
  return `${commands}z`;
}

function createFacePaths(face: CubeFace): FacePaths {
  'worklet';
  const outlineStart = formatPoint(
    face,
    -FACE_HALF_WIDTH,
    FACE_HALF_WIDTH - FACE_CORNER_RADIUS,
    HALF_EDGE_LENGTH,
  );
  const pipShape = formatRoundedSquare(face, PIP_RADIUS, PIP_RADIUS);
  const core = HALF_EDGE_LENGTH - EDGE_RADIUS;
  const { x, y, z } = face.normal;
  const illumination = x * LIGHT_DIRECTION.x + y * LIGHT_DIRECTION.y + z * LIGHT_DIRECTION.z;
  return {
    outline: `M${outlineStart}${formatRoundedSquare(face, FACE_HALF_WIDTH, FACE_CORNER_RADIUS)}`,
    pips: (PIP_OFFSETS[face.value - 1] ?? [])
      .map(({ u, v }) => `M${formatPoint(face, u - PIP_RADIUS, v, HALF_EDGE_LENGTH)}${pipShape}`)
      .join(''),
    core:
      `M${formatPoint(face, -core, -core, core)}L${formatPoint(face, core, -core, core)}` +
      `L${formatPoint(face, core, core, core)}L${formatPoint(face, -core, core, core)}z`,
    brightness: Math.min(1, Math.max(0, 0.36 + 0.72 * illumination)),
  };
}

/** Returns the paths of the three visible faces, with the top face first. */
export function createCubePaths(orientation: Orientation): FacePaths[] {
  'worklet';
  return getVisibleFaces(orientation).map((face) => createFacePaths(face));
}
