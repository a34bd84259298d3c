import { findFreePosition, getRingCenter, sortClockwise } from './geometry';

const SURFACE = { width: 400, height: 600 };

it.each([
  ['under a finger in the middle', { x: 0.5, y: 0.25 }, { x: 200, y: 150 }],
  ['clear of the header', { x: 0, y: -0.2 }, { x: 65, y: 65 }],
  ['clear of the footer', { x: 1, y: 1.1 }, { x: 335, y: 535 }],
])('keeps a ring %s', (_name, position, expectedCenter) => {
  expect(getRingCenter(position, SURFACE, 100)).toEqual(expectedCenter);
});

it('finds a free position opposite the only marker', () => {
  const { x, y } = findFreePosition([{ x: 0.1, y: 0.5 }]);
  expect([x.toFixed(2), y.toFixed(2)]).toEqual(['0.84', '0.50']);
});

it('sorts clockwise from the top left', () => {
  const items = [
    { name: 'bottom right', position: { x: 1, y: 1 } },
    { name: 'top left', position: { x: 0, y: 0 } },
    { name: 'bottom left', position: { x: 0, y: 1 } },
    { name: 'top right', position: { x: 1, y: 0 } },
  ];
  expect(sortClockwise(items).map(({ name }) => name)).toEqual([
    'top left',
    'top right',
    'bottom right',
    'bottom left',
  ]);
});
