import { playerSchema, rowChangeSchema } from './schemas';

describe('playerSchema', () => {
  const player = { id: 'a', name: 'Ida', color: '#FF7A66', createdAt: 1, deletedAt: null };

  it('accepts a player', () => {
    expect(playerSchema.isValidSync(player)).toBe(true);
  });

  it.each([
    { id: '' },
    { name: ' ' },
    { name: 7 },
    { name: 'x'.repeat(25) },
    { color: 'red' },
    { createdAt: '1' },
    { createdAt: 1e18 },
    { deletedAt: undefined },
    { email: 'x' },
  ])('rejects %j', (fields) => {
    expect(playerSchema.isValidSync({ ...player, ...fields })).toBe(false);
  });
});

describe('rowChangeSchema', () => {
  const change = { table: 'golfHoles', before: null, after: { hole: 1, par: 4 } };

  it('accepts a change', () => {
    expect(rowChangeSchema.isValidSync(change)).toBe(true);
  });

  it.each([
    null,
    undefined,
    'golfHoles',
    { ...change, table: 'constructor' },
    { ...change, table: 'golfScores' },
    { ...change, before: undefined },
    { ...change, after: { hole: 1, par: '4' } },
    { ...change, after: { hole: 1, par: 4.5 } },
    { ...change, after: { hole: 1, par: 4, yards: 300 } },
    { ...change, gameId: 'a' },
  ])('rejects %j', (value) => {
    expect(rowChangeSchema.isValidSync(value)).toBe(false);
  });
});
