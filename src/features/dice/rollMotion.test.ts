import { getVisibleFaces } from './cubeGeometry';
import { createCubePaths } from './cubePaths';
import { getRollMotion } from './rollMotion';

const VALUES = [1, 2, 3, 4, 5, 6];
const DIE_INDEXES = [0, 1, 2, 3, 4, 5];

function getFinalOrientations(value) {
  return [1, 2, 3, 4, 999].flatMap((rollCount) =>
    DIE_INDEXES.map(
      (index) => getRollMotion({ value, rollCount, isHeld: false }, index).orientation,
    ),
  );
}

it.each(VALUES)('ends a roll of %i with that many pips on the top face', (value) => {
  const pipCounts = getFinalOrientations(value).map(
    (orientation) => createCubePaths(orientation)[0].pips.match(/M/g).length,
  );
  expect(new Set(pipCounts)).toEqual(new Set([value]));
});

it.each(VALUES)('shows the top face of a %i at least 1.5 times as large as a side', (value) => {
  for (const orientation of getFinalOrientations(value)) {
    const [topArea, ...sideAreas] = getVisibleFaces(orientation).map((face) => face.normal.z);
    expect(topArea).toBeGreaterThan(1.5 * Math.max(...sideAreas));
  }
});

it.each(VALUES)('puts the face opposite %i where the two add up to 7', (value) => {
  const [orientation] = getFinalOrientations(value);
  const [topFace] = getVisibleFaces({ ...orientation, pitch: orientation.pitch + Math.PI });
  expect(topFace.value + value).toBe(7);
});

it('gives each of six dice its own duration', () => {
  const die = { value: 1, rollCount: 1, isHeld: false };
  const durationsMs = DIE_INDEXES.map((index) => getRollMotion(die, index).durationMs);
  expect(durationsMs).toEqual([1170, 900, 1260, 1080, 1350, 990]);
});
