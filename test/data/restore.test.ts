import { generateHistory } from '../../dev/samples/generateHistory';
import { applyRestore } from '../../src/backup/applyRestore';
import { planRestore } from '../../src/backup/planRestore';
import { countGames } from '../../src/db/historyRepository';
import { commitPoints, createGame, getState, unwrapResult } from '../support/createTestStores';
import {
  corruptGame,
  createBackupText,
  createDevice,
  createPickedFile,
  createTwoGameHistory,
  dumpTables,
  readHistory,
  restoreText,
} from './backupFixtures';

let backupText;

beforeAll(async () => {
  backupText = await createBackupText(await createDevice(createTwoGameHistory()));
});

describe('merging games', () => {
  it('previews what it will add without writing', async () => {
    const device = await createDevice();
    const tables = dumpTables(device.stores);

    const plan = unwrapResult(await planRestore(device, createPickedFile(backupText)));

    expect(plan.newGames.map(({ game }) => game.title)).toEqual(['Hearts', 'Rummy']);
    expect(plan.newPlayers.map(({ localPlayer }) => localPlayer.name)).toEqual(['Ravi', 'Zoë']);
    expect(dumpTables(device.stores)).toEqual(tables);
  });

  it('adds nothing the second time', async () => {
    const device = await createDevice();
    createGame(device.stores, { names: ['RAVI', 'Mia'] });
    await restoreText(device, backupText);
    const tables = dumpTables(device.stores);

    const plan = await restoreText(device, backupText);

    expect(plan).toMatchObject({
      newGames: [],
      newPlayers: [],
      identicalGameCount: 2,
      differingGames: [],
    });
    expect(dumpTables(device.stores)).toEqual(tables);
  });

  it.each([
    ['a new score', (stores) => commitPoints(stores, 'rummy', { seat: 1, round: 1, points: 0 })],
    [
      'an edited score',
      (stores) => commitPoints(stores, 'rummy', { seat: 0, round: 1, points: 3 }),
    ],
    ['another status', (stores) => stores.games.finishGame('rummy')],
    ['unreadable rows', (stores) => corruptGame(stores, 'rummy')],
  ])('keeps and lists a local game with %s', async (_, changeGame) => {
    const device = await createDevice(createTwoGameHistory());
    changeGame(device.stores);
    const tables = dumpTables(device.stores);

    const plan = await restoreText(device, backupText);

    expect(plan.differingGames.map(({ title }) => title)).toEqual(['Rummy']);
    expect(dumpTables(device.stores)).toEqual(tables);
  });

  it('makes a deleted game available to the store again', async () => {
    const device = await createDevice(createTwoGameHistory());
    device.stores.games.deleteGame('hearts');
    expect(device.stores.games.getGame('hearts').ok).toBe(false);

    await restoreText(device, backupText);

    expect(getState(device.stores, 'hearts').game.title).toBe('Hearts');
  });

  it('drops a sessionId that was added to the file', async () => {
    const device = await createDevice();

    await restoreText(device, backupText.replaceAll('"sessionId":null', '"sessionId":"session-1"'));

    expect(getState(device.stores, 'rummy').game.sessionId).toBeNull();
  });
});

describe('matching players', () => {
  /** Restores over `localPlayers`, and returns each player and each seat as "id name". */
  async function restoreOverPlayers(localPlayers, text = backupText) {
    const defaults = { color: '#A5B1C8', createdAt: 0, deletedAt: null };
    const players = localPlayers.map((player) => ({ ...defaults, ...player }));
    const device = await createDevice({ players, games: [] });
    await restoreText(device, text);
    expect((await restoreText(device, text)).newPlayers).toEqual([]);
    const history = readHistory(device.stores);
    expect(history.players.slice(0, players.length)).toEqual(players);
    return {
      players: history.players.map(({ id, name }) => `${id} ${name}`),
      seats: history.games[0].players.map((seat) => `${seat.playerId} ${seat.displayName}`),
    };
  }

  it('matches by id before name, and keeps the local name', async () => {
    const { seats } = await restoreOverPlayers([
      { id: 'local-1', name: 'Ravi' },
      { id: 'player-1', name: 'Ravi K' },
    ]);

    expect(seats).toEqual(['player-1 Ravi K', 'player-2 Zoë']);
  });

  it('matches by name without regard to case', async () => {
    expect(await restoreOverPlayers([{ id: 'local-1', name: 'ZOË' }])).toEqual({
      players: ['local-1 ZOË', 'player-1 Ravi'],
      seats: ['player-1 Ravi', 'local-1 ZOË'],
    });
  });

  it('does not match the name of a deleted local player', async () => {
    const { seats } = await restoreOverPlayers([{ id: 'local-1', name: 'Ravi', deletedAt: 5 }]);

    expect(seats).toEqual(['player-1 Ravi', 'player-2 Zoë']);
  });

  it('does not match the name of a player who is deleted in the backup', async () => {
    const text = backupText.replace('"deletedAt":null', '"deletedAt":5');

    const { seats } = await restoreOverPlayers([{ id: 'local-1', name: 'Ravi' }], text);

    expect(seats).toEqual(['player-1 Ravi', 'player-2 Zoë']);
  });

  it('does not bring back a player who was deleted locally', async () => {
    const { players } = await restoreOverPlayers([{ id: 'player-1', name: 'Ravi', deletedAt: 5 }]);

    expect(players).toEqual(['player-1 Ravi', 'player-2 Zoë']);
  });

  it('numbers a new player whose name belongs to a player matched by id', async () => {
    const { seats } = await restoreOverPlayers([
      { id: 'player-2', name: 'Ravi' },
      { id: 'local-1', name: 'Ravi 2' },
    ]);

    expect(seats).toEqual(['player-1 Ravi 3', 'player-2 Ravi']);
  });

  it('keeps a numbered name within 24 characters', async () => {
    const name = 'Maximiliana Featherstone';

    const { seats } = await restoreOverPlayers(
      [{ id: 'player-2', name }],
      backupText.replaceAll('Ravi', name),
    );

    expect(seats[0]).toBe('player-1 Maximiliana Feathersto 2');
  });
});

describe('batches', () => {
  let source;
  let longBackupText;

  beforeAll(async () => {
    source = await createDevice(
      generateHistory({ gameCount: 250, seed: 3, now: Date.UTC(2026, 0) }),
    );
    longBackupText = await createBackupText(source);
  });

  it('reports the progress of each stage', async () => {
    const reports = [];
    const onProgress = ({ stage, completedCount, totalCount }) =>
      reports.push(`${stage} ${completedCount}/${totalCount}`);

    await restoreText({ ...(await createDevice()), onProgress }, longBackupText);

    expect(reports).toEqual([
      ...['validating 0/250', 'validating 100/250', 'validating 200/250'],
      ...['comparing 0/250', 'comparing 100/250', 'comparing 200/250'],
      ...['writing 0/250', 'writing 100/250', 'writing 200/250'],
    ]);
  });

  it('ends a batch when its time slice ends, and lets a timer run before the next', async () => {
    let time = 0;
    const device = await createDevice(undefined, { clock: { getTime: () => (time += 40) } });
    const plan = unwrapResult(await planRestore(device, createPickedFile(backupText)));
    const gameCounts = [];
    const onProgress = () =>
      setTimeout(() => gameCounts.push(countGames(device.stores.storage.database, 'all')), 0);

    await applyRestore({ ...device, onProgress }, plan);

    expect(gameCounts).toEqual([0, 1]);
  });

  it('continues an interrupted restore when it is repeated', async () => {
    const device = await createDevice();
    const plan = unwrapResult(await planRestore(device, createPickedFile(longBackupText)));
    const controller = new AbortController();
    const onProgress = ({ completedCount }) => completedCount > 0 && controller.abort();
    const result = await applyRestore({ ...device, signal: controller.signal, onProgress }, plan);
    expect(result.failure.code).toBe('canceled');

    const secondPlan = await restoreText(device, longBackupText);

    expect([secondPlan.identicalGameCount, secondPlan.newGames.length]).toEqual([100, 150]);
    expect(readHistory(device.stores)).toEqual(readHistory(source.stores));
  });
});
