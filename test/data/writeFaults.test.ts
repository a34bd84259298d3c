import { applyRestore } from '../../src/backup/applyRestore';
import { planRestore } from '../../src/backup/planRestore';
import { getDefaultSetup } from '../../src/scoring/gameSetup';
import { createRange } from '../../src/scoring/numbers';
import { commitPoints, unwrapResult } from '../support/createTestStores';
import {
  createBackupText,
  createDevice,
  createPickedFile,
  createTwoGameHistory,
  dumpTables,
  readHistory,
} from './backupFixtures';
import { createFaultySqlite } from './createFaultySqlite';

const WRITE_FAILURE = {
  code: 'writeFailed',
  message: 'Couldn’t save that. Check your phone’s free space and try again.',
};
const MIA = { playerId: null, displayName: 'Mia', color: '#45D0A0' };

async function createFaultyDevice(history) {
  const faultySqlite = await createFaultySqlite();
  let idCount = 0;
  const device = await createDevice(history, {
    sqlite: faultySqlite.sqlite,
    ids: { createId: () => `id-${idCount++}` },
  });

  async function runWithFault(faultIndex, operation) {
    const initialIdCount = idCount;
    const outcome = await faultySqlite.runWithFault(faultIndex, operation);
    // A retry then creates the same ids as a first attempt, so that the tables can be compared.
    idCount = initialIdCount;
    return outcome;
  }
  return { ...device, runWithFault };
}

/** Returns the stored rows and the stores' view of them. */
function captureData({ stores }) {
  return {
    tables: dumpTables(stores),
    history: readHistory(stores),
    openGame: stores.games.getGame('rummy'),
    settings: stores.settings.getSettings(),
  };
}

/** Runs `operation` without a fault, and returns its outcome and the index of each statement. */
async function recordCleanRun(device, operation) {
  const { result, statementCount } = await device.runWithFault(null, operation);
  unwrapResult(result);
  expect(statementCount).toBeGreaterThanOrEqual(3);
  return { expectedData: captureData(device), faultIndexes: createRange(0, statementCount - 1) };
}

describe('a fault in each SQL statement in turn', () => {
  async function createDeviceInPlay() {
    const device = await createFaultyDevice(createTwoGameHistory());
    unwrapResult(commitPoints(device.stores, 'rummy', { seat: 1, round: 1, points: 8 }));
    readHistory(device.stores);
    return device;
  }

  it.each([
    ['an entry', (stores) => commitPoints(stores, 'rummy', { seat: 0, round: 2, points: 5 })],
    ['an edit', (stores) => commitPoints(stores, 'rummy', { seat: 0, round: 1, points: 5 })],
    ['an undo', ({ games }) => games.undoMutation('rummy')],
    [
      'a new game',
      ({ games }) =>
        games.createGame({
          setup: getDefaultSetup('golf'),
          participants: [MIA],
          golfHoles: [{ hole: 1, par: 5 }],
        }),
    ],
    ['a late player', ({ games }) => games.addGamePlayer('rummy', MIA, 10)],
    ['finishing', ({ games }) => games.finishGame('rummy')],
    ['abandoning', ({ games }) => games.abandonGame('rummy')],
    ['reopening', ({ games }) => games.reopenGame('hearts')],
    ['deleting a game', ({ games }) => games.deleteGame('hearts')],
    ['deleting a player', ({ players }) => players.deletePlayer('player-1')],
    ['a setting', ({ settings }) => settings.updateSetting('theme', 'dark')],
  ])('of %s changes nothing, returns a message and allows a retry', async (_, write) => {
    const cleanDevice = await createDeviceInPlay();
    const cleanRun = await recordCleanRun(cleanDevice, () => write(cleanDevice.stores));

    for (const faultIndex of cleanRun.faultIndexes) {
      const device = await createDeviceInPlay();
      const initialData = captureData(device);

      const { result } = await device.runWithFault(faultIndex, () => write(device.stores));

      expect(result.failure).toEqual(WRITE_FAILURE);
      expect(captureData(device)).toEqual(initialData);
      expect(device.services.errorReporter.reportedErrors).toHaveLength(1);
      expect(write(device.stores).ok).toBe(true);
      expect(captureData(device)).toEqual(cleanRun.expectedData);
    }
  });

  it('of a restore stores no part of the batch, returns a message and allows a retry', async () => {
    const history = createTwoGameHistory();
    const file = createPickedFile(await createBackupText(await createDevice(history)));
    const cleanDevice = await createFaultyDevice();
    const plan = unwrapResult(await planRestore(cleanDevice, file));
    const cleanRun = await recordCleanRun(cleanDevice, () => applyRestore(cleanDevice, plan));

    for (const faultIndex of cleanRun.faultIndexes) {
      const device = await createFaultyDevice();

      const { result } = await device.runWithFault(faultIndex, () => applyRestore(device, plan));

      expect(result.failure).toEqual(WRITE_FAILURE);
      const tables = dumpTables(device.stores);
      expect(tables).toMatchObject({ games: [], game_players: [], round_entries: [] });
      // The players are a batch of their own, before the games.
      expect([0, 2]).toContain(tables.players.length);
      expect((await applyRestore(device, plan)).ok).toBe(true);
      expect(captureData(device)).toEqual(cleanRun.expectedData);
    }
  });
});
