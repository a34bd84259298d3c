import { act, screen, waitFor } from '@testing-library/react-native';

import { seedDatabase } from '../../dev/samples/seedDatabase';
import { commitPoints, commitRounds } from '../support/createTestStores';
import { findHeading, renderApp, renderGame, tap } from '../support/renderApp';
import {
  corruptGame,
  createBackupText,
  createDevice,
  createTwoGameHistory,
} from './backupFixtures';

async function renderEmptySettings() {
  const services = await renderApp();
  tap('Settings');
  return services;
}

async function renderSettingsWithGames(arrange?) {
  const services = await renderApp((stores) => {
    seedDatabase(stores.storage.database, createTwoGameHistory(), stores.games.createRowStamp());
    arrange?.(stores);
  });
  tap('Settings');
  return services;
}

async function waitForSharedFile({ sharing, files }, index = 0) {
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(index + 1), { timeout: 10_000 });
  const { uri, type } = sharing.sharedFiles[index];
  return { type, ...files.readFile(uri) };
}

describe('Back up', () => {
  it('shows progress, then offers the file to the share sheet', async () => {
    const services = await renderSettingsWithGames();

    tap('Back up');
    expect(screen.getByRole('progressbar', { name: 'Collecting games' })).toBeOnTheScreen();
    expect(services.keepAwake.getLockCount()).toBe(1);

    const { name, type, content } = await waitForSharedFile(services);
    expect([name, type]).toEqual(['Scorekeeper-backup-2026-06-15.json', 'json']);
    expect(JSON.parse(content).games).toHaveLength(2);
    expect(screen.getByLabelText('2 games in this file')).toBeOnTheScreen();
    expect(services.keepAwake.getLockCount()).toBe(0);
  });

  it('can offer the file again', async () => {
    const services = await renderSettingsWithGames();
    tap('Back up');
    const file = await waitForSharedFile(services);

    tap('Save or send');

    expect(await waitForSharedFile(services, 1)).toEqual(file);
  });

  it('names a game that it left out', async () => {
    await renderSettingsWithGames((stores) => corruptGame(stores, 'hearts'));

    tap('Back up');

    await findHeading('Backup ready');
    expect(screen.getByRole('alert')).toHaveTextContent('Left out 1 game that can’t be read');
    expect(screen.getByText(/^Hearts · .*2026$/)).toBeOnTheScreen();
  });

  it('shares nothing when stopped', async () => {
    const { sharing } = await renderSettingsWithGames();
    tap('Back up');

    tap('Stop');

    await findHeading('Settings');
    expect(sharing.sharedFiles).toEqual([]);
  });

  it.each([
    [
      'the file cannot be written',
      ({ files }) =>
        jest.spyOn(files, 'writeTemporaryFile').mockRejectedValueOnce(new Error('ENOSPC')),
      /^Couldn’t share the file/,
    ],
    [
      'the database cannot be read',
      ({ sqlite }) => sqlite.failStatements(/from "players" order by rowid/),
      /^Something went wrong/,
    ],
  ])('says so when %s, and works on a retry', async (_, injectFault, message) => {
    const services = await renderSettingsWithGames();
    injectFault(services);
    tap('Back up');
    await findHeading('Couldn’t back up');
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    services.sqlite.clearFailures();

    tap('Try again');

    expect((await waitForSharedFile(services)).type).toBe('json');
  });
});

describe('Export CSV', () => {
  it('shares the whole history from Settings', async () => {
    const services = await renderSettingsWithGames();

    tap('Export CSV');

    const { type, content } = await waitForSharedFile(services);
    expect(type).toBe('csv');
    expect(content).toContain('"Finished","Ravi",-5,2');
  });

  it('shares one scorecard from the game’s menu', async () => {
    const services = await renderGame({ title: 'Us/Them' }, (stores, gameId) =>
      commitRounds(stores, gameId, [[-5, 12]]),
    );

    tap('Menu');
    tap('Export CSV');

    expect(await waitForSharedFile(services)).toEqual({
      name: 'Us-Them-2026-06-15.csv',
      type: 'csv',
      content: '\uFEFF"Us/Them","Ravi","Mia","Notes"\r\n"Round 1",-5,12,\r\n"Total",-5,12,\r\n',
    });
  });
});

describe('Restore', () => {
  let text;

  beforeAll(async () => {
    text = await createBackupText(await createDevice(createTwoGameHistory()));
  });

  async function pickBackup({ files }, expectedHeading, fields = {}) {
    files.setNextPickedFile({ name: 'backup.json', text, ...fields });
    tap('Restore a backup');
    await findHeading(expectedHeading);
  }

  it('previews, adds the games and shows them on Home', async () => {
    await pickBackup(await renderEmptySettings(), 'Restore this backup?');
    expect(screen.getByLabelText('2 games to add')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 players to add')).toBeOnTheScreen();

    tap('Restore');
    await findHeading('Backup restored');
    expect(screen.getByLabelText('2 games added')).toBeOnTheScreen();
    tap('Done');
    tap('Back');

    expect(await screen.findByRole('button', { name: /^History.*2 games/ })).toBeOnTheScreen();
  });

  it('adds nothing when the preview is closed', async () => {
    await pickBackup(await renderEmptySettings(), 'Restore this backup?');

    tap('Close');

    expect(screen.getByLabelText('0 games')).toBeOnTheScreen();
  });

  it('shows nothing when the picker is canceled', async () => {
    await renderEmptySettings();

    await act(async () => tap('Restore a backup'));

    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });

  it('lists the games that differ', async () => {
    const services = await renderSettingsWithGames((stores) =>
      commitPoints(stores, 'rummy', { seat: 1, round: 1, points: 4 }),
    );

    await pickBackup(services, 'Nothing to add');

    expect(screen.getByText(/^1 game is already on this phone/)).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent('1 game differs from the backup');
    expect(screen.getByText(/^Rummy · .*2026$/)).toBeOnTheScreen();
  });

  it.each([
    [{ text: '{"format":"digital-sco' }, /^This file is cut off/],
    [{ text: 'Round,Ravi' }, /^This file isn’t a Scorekeeper backup/],
    [{ text: '{"format":"digital-scorekeeper-backup","version":2}' }, /newer version/],
    [{ byteCount: 2e9 }, /^This file is larger than 100 MB/],
  ])('names the cause of refusing %j', async (fields, message) => {
    await pickBackup(await renderEmptySettings(), 'Can’t restore this file', fields);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('explains a picker failure, and accepts another file', async () => {
    const services = await renderEmptySettings();
    jest.spyOn(services.files, 'pickFile').mockRejectedValueOnce(new Error('EIO'));
    await pickBackup(services, 'Can’t restore this file');

    tap('Choose another file');

    expect(await findHeading('Restore this backup?')).toBeOnTheScreen();
  });

  it('shows a failed write, and continues', async () => {
    const services = await renderEmptySettings();
    await pickBackup(services, 'Restore this backup?');
    services.sqlite.failStatements(/insert into "round_entries"/);
    tap('Restore');
    await findHeading('Restore stopped');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save that/);
    services.sqlite.clearFailures();

    tap('Continue');
    await findHeading('Backup restored');
    tap('Done');

    expect(screen.getByLabelText('2 games')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 players')).toBeOnTheScreen();
  });

  it('offers to continue after Stop', async () => {
    await pickBackup(await renderEmptySettings(), 'Restore this backup?');
    tap('Restore');

    tap('Stop');

    await findHeading('Restore stopped');
    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });
});
