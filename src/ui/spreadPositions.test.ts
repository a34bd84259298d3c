import { spreadPositions } from './spreadPositions';

it.each([
  { positions: [80, 20], expected: [80, 20] },
  { positions: [52, 50], expected: [60, 50] },
  { positions: [100, 100, 100], expected: [80, 90, 100] },
])('spreads $positions to $expected', ({ positions, expected }) => {
  expect(spreadPositions(positions, 10, 0, 100)).toEqual(expected);
});
