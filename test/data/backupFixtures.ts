import { sql } from 'drizzle-orm';

import {
  createGameState,
  createPlayers,
  createRoundEntries,
} from '../../dev/samples/createGameState';
import { endGame } from '../../dev/samples/generateGame';
import type { Sample } from '../../dev/samples/sample';
import { seedDatabase } from '../../dev/samples/seedDatabase';
import { applyRestore } from '../../src/backup/applyRestore';
import type { TaskContext } from '../../src/backup/batches';
import { createBackup } from '../../src/backup/createBackup';
import { planRestore } from '../../src/backup/planRestore';
import { selectGameLabels, selectPlayersIncludingDeleted } from '../../src/db/backupRepository';
import { type Stores } from '../../src/store/openStores';
import { createTestStores, getState, unwrapResult } from '../support/createTestStores';

const EMPTY_HISTORY: Sample = { players: [], games: [] };

/** Ravi and Zoë, with the finished game `hearts` (Zoë wins 12 to -5) and the active game `rummy`. */
export function createTwoGameHistory(): Sample {
  const players = createPlayers(['Ravi', 'Zoë']);
  const createGame = (id: string, title: string, points: (number | null)[][]) =>
    createGameState({
      type: 'custom',
      id,
      title,
      players,
      startedAt: new Date(2026, 2, 7, 20, 5).getTime(),
      roundEntries: createRoundEntries(points),
    });
  const hearts = endGame(createGame('hearts', 'Hearts', [[-5, 12]]), 'finished');
  return { players, games: [hearts, createGame('rummy', 'Rummy', [[30, null]])] };
}

/** Opens one device's stores and inserts `history`. */
export async function createDevice(history = EMPTY_HISTORY, overrides = {}) {
  const { services, ...stores } = await createTestStores(overrides);
  seedDatabase(stores.storage.database, history, services.ids);
  return { services, stores };
}

export function createPickedFile(text: string) {
  return { name: 'backup.json', byteCount: Buffer.byteLength(text), readText: async () => text };
}

export async function createBackupText(device: TaskContext) {
  return unwrapResult(await createBackup(device)).file.text;
}

/** Plans and applies a restore, and returns the plan. */
export async function restoreText(device: TaskContext, text: string) {
  const plan = unwrapResult(await planRestore(device, createPickedFile(text)));
  unwrapResult(await applyRestore(device, plan));
  return plan;
}

/** Returns every player and game, as the stores give them to screens. */
export function readHistory(stores: Stores) {
  const { database } = stores.storage;
  return {
    players: selectPlayersIncludingDeleted(database),
    games: selectGameLabels(database).map(({ id }) => getState(stores, id)),
  };
}

/** Returns every row of every table. */
export function dumpTables({ storage: { database } }: Stores) {
  const tables = database.all<{ name: string }>(
    sql`select name from sqlite_master where type = 'table'`,
  );
  return Object.fromEntries(
    tables.map(({ name }) => [name, database.all(sql`select * from ${sql.identifier(name)}`)]),
  );
}

export function corruptGame({ storage }: Stores, gameId: string) {
  storage.database.run(sql`update games set options = '{"entryTh' where id = ${gameId}`);
}
