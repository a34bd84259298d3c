// Space has x to the right, y up and z toward the viewer. A worklet captures the functions that it
// calls when it is defined, so each one here follows its callees.

export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** Radians, applied in the order roll (about z), pitch (about x), yaw (about y). */
export type Orientation = { roll: number; pitch: number; yaw: number };

export interface CubeFace {
  value: number;
  normal: Vector;
  /** The unit vectors along the face's edges. */
  u: Vector;
  v: Vector;
}

export const QUARTER_TURN = Math.PI / 2;

/** High enough that the top face is much larger than the sides. */
const CAMERA_ELEVATION = (54 * Math.PI) / 180;

/** The roll and pitch, in quarter turns, that put each value on top. */
const TOP_FACE_TURNS: Record<number, [roll: number, pitch: number]> = {
  1: [0, 0],
  2: [0, -1],
  3: [1, 0],
  4: [-1, 0],
  5: [0, 1],
  6: [0, 2],
};

export function getTopFaceOrientation(value: number): Orientation {
  const turns = TOP_FACE_TURNS[value];
  if (!turns) throw new RangeError(`value must be an integer from 1 to 6, not ${value}`);
  return { roll: turns[0] * QUARTER_TURN, pitch: turns[1] * QUARTER_TURN, yaw: 0 };
}

function rotateAboutX({ x, y, z }: Vector, angle: number): Vector {
  'worklet';
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return { x, y: y * cos - z * sin, z: y * sin + z * cos };
}

function rotateAboutY({ x, y, z }: Vector, angle: number): Vector {
  'worklet';
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return { x: x * cos + z * sin, y, z: z * cos - x * sin };
}

function rotateAboutZ({ x, y, z }: Vector, angle: number): Vector {
  'worklet';
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return { x: x * cos - y * sin, y: x * sin + y * cos, z };
}

function toCameraSpace(vector: Vector, { roll, pitch, yaw }: Orientation): Vector {
  'worklet';
  const rotated = rotateAboutY(rotateAboutX(rotateAboutZ(vector, roll), pitch), yaw);
  return rotateAboutX(rotated, CAMERA_ELEVATION);
}

/** Returns `face` or its opposite, whichever the camera sees. Opposite values add up to 7. */
function selectVisibleFace(face: CubeFace): CubeFace {
  'worklet';
  const { x, y, z } = face.normal;
  return z >= 0 ? face : { ...face, value: 7 - face.value, normal: { x: -x, y: -y, z: -z } };
}

function getElevation({ normal }: CubeFace): number {
  'worklet';
  return normal.y * Math.cos(CAMERA_ELEVATION) + normal.z * Math.sin(CAMERA_ELEVATION);
}

/** Returns the three faces that the camera sees, in camera space, with the top face first. */
export function getVisibleFaces(orientation: Orientation): CubeFace[] {
  'worklet';
  const xAxis = toCameraSpace({ x: 1, y: 0, z: 0 }, orientation);
  const yAxis = toCameraSpace({ x: 0, y: 1, z: 0 }, orientation);
  const zAxis = toCameraSpace({ x: 0, y: 0, z: 1 }, orientation);
  return [
    selectVisibleFace({ value: 1, normal: yAxis, u: zAxis, v: xAxis }),
    selectVisibleFace({ value: 2, normal: zAxis, u: xAxis, v: yAxis }),
    selectVisibleFace({ value: 3, normal: xAxis, u: yAxis, v: zAxis }),
  ].sort((first, second) => getElevation(second) - getElevation(first));
}
