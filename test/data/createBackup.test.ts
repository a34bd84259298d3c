import { sql } from 'drizzle-orm';

import { generateHistory } from '../../dev/samples/generateHistory';
import { MAX_BACKUP_BYTE_COUNT } from '../../src/backup/backupFormat';
import { createBackup } from '../../src/backup/createBackup';
import { getState, unwrapResult } from '../support/createTestStores';
import {
  corruptGame,
  createBackupText,
  createDevice,
  createTwoGameHistory,
  readHistory,
  restoreText,
} from './backupFixtures';

async function restoreOnEmptyDevice(text) {
  const device = await createDevice();
  await restoreText(device, text);
  return device.stores;
}

it('writes one versioned JSON file that is named by the date', async () => {
  const history = createTwoGameHistory();
  const device = await createDevice(history);

  const { file, gameCount } = unwrapResult(await createBackup(device));

  expect([file.name, file.type, gameCount]).toEqual([
    'Scorekeeper-backup-2026-06-15.json',
    'json',
    2,
  ]);
  expect(JSON.parse(file.text)).toEqual({
    format: 'digital-scorekeeper-backup',
    version: 1,
    createdAt: new Date(2026, 5, 15, 12).getTime(),
    ...history,
  });
});

it('writes only ASCII, so that the text length is the byte count', async () => {
  const text = await createBackupText(await createDevice(createTwoGameHistory()));

  expect(text).toContain('"Zo\\u00eb"');
  expect(Buffer.byteLength(text)).toBe(text.length);
});

it('writes a joined game as a local copy', async () => {
  const history = createTwoGameHistory();
  history.games[1].game.sessionId = 'session-1';

  const text = await createBackupText(await createDevice(history));

  expect(JSON.parse(text).games[1].game).toMatchObject({ id: 'rummy', sessionId: null });
});

it.each([
  ['invalid JSON', sql`update round_entries set meta = '{' where game_id = 'hearts'`],
  ['a score out of range', sql`update round_entries set points = 1e9 where game_id = 'hearts'`],
  ['an unknown game type', sql`update games set type = 'chess' where id = 'hearts'`],
  ['an invalid seat color', sql`update game_players set color = '' where game_id = 'hearts'`],
  ['no seats', sql`delete from game_players where game_id = 'hearts'`],
])('skips and names a game with %s', async (_, statement) => {
  const device = await createDevice(createTwoGameHistory());
  device.stores.storage.database.run(statement);

  const { file, skippedGames } = unwrapResult(await createBackup(device));

  expect(skippedGames.map(({ title }) => title)).toEqual(['Hearts']);
  const { games } = readHistory(await restoreOnEmptyDevice(file.text));
  expect(games.map(({ game }) => game.id)).toEqual(['rummy']);
});

it('reports an unreadable game to the error reporter', async () => {
  const device = await createDevice(createTwoGameHistory());
  corruptGame(device.stores, 'hearts');

  await createBackup(device);

  expect(device.services.errorReporter.reportedErrors).toHaveLength(1);
});

it('skips and names an invalid player, and keeps their seats', async () => {
  const device = await createDevice(createTwoGameHistory());
  device.stores.storage.database.run(sql`update players set color = '' where name = 'Ravi'`);

  const { file, skippedPlayerNames } = unwrapResult(await createBackup(device));

  expect(skippedPlayerNames).toEqual(['Ravi']);
  const { players } = getState(await restoreOnEmptyDevice(file.text), 'hearts');
  expect(players[0]).toMatchObject({ playerId: null, displayName: 'Ravi', finalScore: -5 });
});

it('derives the results from the scores, so that a stale result cannot block a restore', async () => {
  const device = await createDevice(createTwoGameHistory());
  device.stores.storage.database.run(sql`update game_players set final_score = 99`);

  const stores = await restoreOnEmptyDevice(await createBackupText(device));

  const getFinalScores = (id) => getState(stores, id).players.map((seat) => seat.finalScore);
  expect([getFinalScores('hearts'), getFinalScores('rummy')]).toEqual([
    [-5, 12],
    [null, null],
  ]);
});

it('refuses to write a file that is one byte over the size limit', async () => {
  const device = await createDevice(createTwoGameHistory());
  const byteCount = Buffer.byteLength(await createBackupText(device));

  expect((await createBackup(device, byteCount)).ok).toBe(true);
  expect((await createBackup(device, byteCount - 1)).failure.code).toBe('historyTooLarge');
});

it('has a size limit that holds 10,000 games indented by four spaces', () => {
  const history = generateHistory({ gameCount: 1000, seed: 1, now: Date.UTC(2026, 0) });

  expect(10 * JSON.stringify(history, null, 4).length).toBeLessThan(MAX_BACKUP_BYTE_COUNT);
});
