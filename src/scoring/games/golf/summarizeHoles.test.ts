import { summarizeHoles } from './summarizeHoles';

function createHole(par, strokes, putts = null, fairway = 'none') {
  return { par, strokes, putts, fairway, girOverride: null };
}

describe('summarizeHoles', () => {
  it('computes each figure over the holes that have its data', () => {
    const holes = [
      createHole(5, 4, 1, 'hit'),
      createHole(4, 4, 1, 'left'),
      createHole(4, 6, 2, 'right'),
      createHole(3, 4, 3),
      createHole(4, 5, null, 'hit'),
    ];
    expect(summarizeHoles(holes)).toEqual({
      holesPlayed: 5,
      total: 23,
      toPar: 3,
      distribution: { eagleOrBetter: 0, birdie: 1, par: 1, bogey: 2, doubleBogeyOrWorse: 1 },
      putts: { total: 7, holeCount: 4, averagePerHole: 1.75 },
      fairways: { count: 2, attemptCount: 4, percent: 50, leftCount: 1, rightCount: 1 },
      greens: { count: 2, attemptCount: 4, percent: 50 },
      scrambling: { count: 1, attemptCount: 2, percent: 50 },
      byPar: [
        { par: 3, holeCount: 1, averageStrokes: 4 },
        { par: 4, holeCount: 3, averageStrokes: 5 },
        { par: 5, holeCount: 1, averageStrokes: 4 },
      ],
    });
  });

  it('returns null for figures that strokes alone cannot give', () => {
    expect(summarizeHoles([createHole(4, 5)])).toMatchObject({
      putts: null,
      fairways: null,
      greens: null,
      scrambling: null,
    });
  });

  it('returns null totals for no holes', () => {
    expect(summarizeHoles([])).toMatchObject({
      holesPlayed: 0,
      total: null,
      toPar: null,
      byPar: [],
    });
  });

  it('ignores a fairway result on a par 3', () => {
    expect(summarizeHoles([createHole(3, 3, 2, 'hit')]).fairways).toBeNull();
  });
});
