import { sortByRank } from './standings';

const STANDINGS = [null, 3, 1, 1].map((rank, seat) => ({ seat, total: 0, rank }));

describe('standings', () => {
  it('sort by rank, then by seat, with unranked players last', () => {
    expect(sortByRank([...STANDINGS].reverse()).map(({ seat }) => seat)).toEqual([2, 3, 1, 0]);
  });
});
