import { layoutDice } from './layoutDice';

it.each([
  [1, 330, 300, { columnCount: 1, dieSize: 210 }],
  [3, 330, 300, { columnCount: 2, dieSize: 144 }],
  [3, 264, 150, { columnCount: 3, dieSize: 82 }],
  [6, 330, 300, { columnCount: 3, dieSize: 104 }],
  [6, 330, 480, { columnCount: 2, dieSize: 154 }],
])('fits %i dice in %i by %i', (dieCount, width, height, expectedLayout) => {
  expect(layoutDice(dieCount, width, height)).toEqual(expectedLayout);
});
