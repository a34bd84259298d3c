import { playerSchema } from '../../src/scoring/schemas';
import { scoreGame } from '../../src/scoring/scoreGame';
import { GAME_TYPES } from '../../src/scoring/types';
import { validateGameState } from '../../src/scoring/validation';
import { createSample, generateHistory } from './createSample';

const NOW = Date.UTC(2026, 5, 1);

function findInvalidIds({ players, games }) {
  return [
    ...players.filter((player) => !playerSchema.isValidSync(player)).map(({ id }) => id),
    ...games.filter((state) => !validateGameState(state).ok).map(({ game }) => game.id),
  ];
}

describe.each(['small', 'edge-cases'])('the %s sample', (name) => {
  const sample = createSample(name, NOW);
  const findGame = (id) => sample.games.find(({ game }) => game.id === id);

  it('is valid', () => {
    expect(findInvalidIds(sample)).toEqual([]);
  });

  it('is the same on every call', () => {
    expect(createSample(name, NOW)).toEqual(sample);
  });

  it.each(GAME_TYPES)('has a %s game in mid-play and a finished one', (type) => {
    expect(scoreGame(findGame(`active-${type}`)).isEndConditionMet).toBe(false);
    expect(findGame(`finished-${type}`).game).toMatchObject({ type, status: 'finished' });
  });
});

describe('generateHistory', () => {
  const history = generateHistory({ gameCount: 200, seed: 7, now: NOW });

  it('is valid', () => {
    expect(findInvalidIds(history)).toEqual([]);
  });

  it('gives the first player a tenth of the games, a fifth of them golf', () => {
    const games = history.games.filter(({ players }) =>
      players.some(({ playerId }) => playerId === history.players[0].id),
    );
    expect(games).toHaveLength(20);
    expect(games.filter(({ game }) => game.type === 'golf')).toHaveLength(4);
  });
});
