import fc from 'fast-check';

import { createGameState, createPlayers } from '../../dev/samples/createGameState';
import { createRandomChanges } from '../../dev/samples/createRandomChanges';
import { createRandomCorrection } from '../../dev/samples/createRandomCorrection';
import { createSample } from '../../dev/samples/createSample';
import { endGame } from '../../dev/samples/generateGame';
import { createRandom } from '../../dev/samples/random';
import { pickSetup } from '../../dev/samples/sample';
import { selectHistory } from '../../src/db/historyRepository';
import { selectPlayerListings } from '../../src/db/playerRepository';
import { selectPlayerStatistics } from '../../src/db/statisticsRepository';
import { getNameKey, normalizeName, validatePlayerName } from '../../src/scoring/playerName';
import { scoreGame } from '../../src/scoring/scoreGame';
import { GAME_STATUSES, GAME_TYPES } from '../../src/scoring/types';
import { enterChanges } from '../scoring/enterChanges';
import { createBackupText, createDevice, readHistory, restoreText } from './backupFixtures';

const nameArbitrary = fc
  .oneof(fc.string({ maxLength: 24 }), fc.string({ unit: 'grapheme', maxLength: 8 }))
  .map(normalizeName)
  .filter((name) => validatePlayerName(name, []) === null);

const playersArbitrary = fc
  .uniqueArray(fc.record({ name: nameArbitrary, deletedAt: fc.option(fc.nat(), { freq: 2 }) }), {
    minLength: 2,
    maxLength: 10,
    selector: ({ name }) => getNameKey(name),
  })
  .map((fields) =>
    createPlayers(fields.map(({ name }) => name)).map((player, index) => ({
      ...player,
      ...fields[index],
    })),
  );

const gameOptionsArbitrary = fc.record({
  type: fc.constantFrom(...GAME_TYPES),
  status: fc.constantFrom(...GAME_STATUSES, 'finished'),
  title: nameArbitrary,
  // Few values, so that games tie in History's order.
  startedAt: fc.nat(3),
  actionCount: fc.nat(80),
  seed: fc.nat(),
});

/** Corrections edit and clear cells, which leaves gaps. Some seats belong to no saved player. */
function playGame({ status, actionCount, seed, ...options }, index, allPlayers) {
  const random = createRandom(seed);
  const players = random.pickItems(allPlayers, random.getInteger(2, 8));
  const setup = pickSetup(options.type, random);
  let state = createGameState({ ...setup, ...options, id: `game-${index}`, players });
  if (random.getBoolean(20)) state.players[0].playerId = null;
  for (let actionIndex = 0; actionIndex < actionCount; actionIndex += 1) {
    const createChanges = random.getBoolean(20) ? createRandomCorrection : createRandomChanges;
    const changes = createChanges(state, random);
    if (changes.length > 0) state = enterChanges(state, changes);
  }
  return status === 'active' ? state : endGame(state, status);
}

const historyArbitrary = fc
  .tuple(playersArbitrary, fc.array(gameOptionsArbitrary, { maxLength: 10 }))
  .map(([players, games]) => ({
    players,
    games: games.map((options, index) => playGame(options, index, players)),
  }));

function readVisibleData(stores) {
  const { database } = stores.storage;
  const { players, games } = readHistory(stores);
  return {
    players,
    games,
    standings: games.map((state) => scoreGame(state).standings),
    statistics: players.map(({ id }) => selectPlayerStatistics(database, id)),
    historyList: selectHistory(database, { category: 'all', searchText: '' }, 100),
    playerList: selectPlayerListings(database),
  };
}

async function expectRoundTrip(history) {
  const source = await createDevice(history);
  const target = await createDevice();
  const text = await createBackupText(source);

  await restoreText(target, text);

  expect(readVisibleData(target.stores)).toEqual(readVisibleData(source.stores));
  expect(await createBackupText(target)).toBe(text);
  expect(await restoreText(target, text)).toMatchObject({
    newPlayers: [],
    identicalGameCount: history.games.length,
  });
}

it('restores any history into an empty database with equal games, standings and statistics', async () => {
  await fc.assert(fc.asyncProperty(historyArbitrary, expectRoundTrip), { seed: 7, numRuns: 60 });
});

it.each(['small', 'edge-cases'])('restores the %s sample', async (name) => {
  await expectRoundTrip(createSample(name, Date.UTC(2026, 5)));
});

it('restores an empty history', async () => {
  await expectRoundTrip({ players: [], games: [] });
});
