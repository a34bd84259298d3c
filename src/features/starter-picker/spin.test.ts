import { getSpinHighlight, getSpinStepCount, rotateToFront } from './spin';

it.each([2, 3, 4, 5, 6, 7, 8])('ends a spin among %i on the winner alone', (count) => {
  const indexes = [...Array(count).keys()];
  for (const winnerIndex of indexes) {
    const stepCount = getSpinStepCount(count, winnerIndex);
    const highlighted = indexes.filter((index) => getSpinHighlight(stepCount, index, count) > 0);
    expect(highlighted).toEqual([winnerIndex]);
    expect(stepCount).toBeGreaterThanOrEqual(14);
  }
});

it('shares the highlight between the last and first candidates as a lap ends', () => {
  expect([0, 1, 2].map((index) => getSpinHighlight(2.75, index, 3))).toEqual([0.75, 0, 0.25]);
});

it('rotates the winner to the front and keeps the cyclic order', () => {
  expect(rotateToFront(['A', 'B', 'C', 'D'], 2)).toEqual(['C', 'D', 'A', 'B']);
});
