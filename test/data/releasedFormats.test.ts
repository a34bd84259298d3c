import { readFileSync } from 'node:fs';

import { createFakeSqlite } from '../../dev/fakes/createFakeSqlite';
import { scoreGame } from '../../src/scoring/scoreGame';
import { commitPoints } from '../support/createTestStores';
import { createDevice, readHistory, restoreText } from './backupFixtures';

// These files represent data that users already have, so they are never regenerated.
const databaseBytes = readFileSync('test/fixtures/database-v1.db');
const backupText = readFileSync('test/fixtures/backup-v1.json', 'utf8');

async function openDatabaseFixture() {
  return createDevice(undefined, { sqlite: await createFakeSqlite({ bytes: databaseBytes }) });
}

async function restoreBackupFixture() {
  const device = await createDevice();
  await restoreText(device, backupText);
  return device;
}

describe.each([
  ['database', openDatabaseFixture],
  ['backup', restoreBackupFixture],
])('the version 1 %s', (_, openFixture) => {
  it('holds every player and every row of every game', async () => {
    const { players, games } = JSON.parse(backupText);

    expect(readHistory((await openFixture()).stores)).toEqual({ players, games });
  });

  it('scores every game type as it did when it was written', async () => {
    const { games } = readHistory((await openFixture()).stores);

    const totals = games.map((state) => [
      state.game.id,
      ...scoreGame(state).standings.map(({ total }) => total),
    ]);

    expect(totals).toEqual([
      ['finished-custom', 105, 103],
      ['finished-golf', 40, 40],
      ['finished-yahtzee', 298, 234],
      ['finished-farkle', 10_500, 10_150],
      ['finished-phase10', 190, 295],
      ['finished-uno', 389, 507],
      ['finished-qwixx', 83, 137],
      ['active-custom', 25, 0],
      ['abandoned-yahtzee', 56, 37],
    ]);
  });

  it('lets the unfinished game continue', async () => {
    const { stores } = await openFixture();

    expect(commitPoints(stores, 'active-custom', { seat: 1, round: 2, points: 7 }).ok).toBe(true);
  });
});

it('keeps the settings of the version 1 database', async () => {
  const { stores } = await openDatabaseFixture();

  expect(stores.settings.getSettings().theme).toBe('dark');
});
