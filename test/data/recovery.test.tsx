import { render, screen, waitFor } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { App } from '../../src/App';
import { selectPlayerStatistics } from '../../src/db/statisticsRepository';
import { findHeading, renderApp, tap } from '../support/renderApp';
import { corruptGame, createDevice, createTwoGameHistory } from './backupFixtures';

describe('a database that cannot be opened', () => {
  async function renderRecovery(injectFault = (sqlite) => sqlite.failOpen()) {
    const { services } = await createDevice(createTwoGameHistory());
    injectFault(services.sqlite);
    render(<App services={services} />);
    await findHeading('Can’t open your scores');
    return services;
  }

  it.each([
    ['opening', (sqlite) => sqlite.failOpen()],
    ['migrating', (sqlite) => sqlite.failStatements(/__drizzle_migrations/)],
  ])('keeps its games when %s fails, and opens on Retry', async (_, injectFault) => {
    const { sqlite } = await renderRecovery(injectFault);
    sqlite.clearFailures();

    tap('Retry');

    await findHeading('Scorekeeper');
    expect(screen.getByRole('button', { name: /^History.*2 games/ })).toBeOnTheScreen();
  });

  it('says so when Retry fails', async () => {
    await renderRecovery();

    tap('Retry');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Your scores still can’t be opened.',
    );
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  it('can be shared as a raw file', async () => {
    const { sharing, files, sqlite } = await renderRecovery();

    tap('Share data file');

    await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
    const { content } = files.readFile(sharing.sharedFiles[0].uri);
    expect(Buffer.compare(content, sqlite.exportBytes())).toBe(0);
  });

  it('says so when sharing fails', async () => {
    const { sqlite } = await renderRecovery();
    jest.spyOn(sqlite, 'exportRawFile').mockRejectedValue(new Error('ENOSPC'));

    tap('Share data file');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Couldn’t share the data file/);
  });

  it('asks for an update if a newer version of the app migrated it', async () => {
    const { services, stores } = await createDevice();
    stores.storage.database.run(sql`update __drizzle_migrations set created_at = 4102444800000`);

    render(<App services={services} />);

    expect(await findHeading('Update Scorekeeper')).toBeOnTheScreen();
  });
});

describe.each([
  ['invalid JSON in its options', corruptGame],
  [
    'invalid JSON in a score',
    ({ storage }, id) =>
      storage.database.run(sql`update round_entries set meta = '{' where game_id = ${id}`),
  ],
  [
    'no seats',
    ({ storage }, id) => storage.database.run(sql`delete from game_players where game_id = ${id}`),
  ],
  [
    'an unknown type',
    ({ storage }, id) =>
      storage.database.run(sql`update games set type = 'chess' where id = ${id}`),
  ],
])('a game with %s', (_, corruptRows) => {
  it.each([
    ['hearts', /Rummy · Unfinished/],
    ['rummy', /^Zoë won with 12, Hearts/],
  ])('does not break Home or History when it is %s', async (gameId, otherRowName) => {
    const { services, stores } = await createDevice(createTwoGameHistory());
    corruptRows(stores, gameId);
    await renderApp(undefined, services);

    tap(/^History/);

    expect(screen.getByRole('button', { name: otherRowName })).toBeOnTheScreen();
  });

  it('does not break the statistics of the other games', async () => {
    const { stores } = await createDevice(createTwoGameHistory());
    stores.games.finishGame('rummy');
    corruptRows(stores, 'hearts');

    const { overall } = selectPlayerStatistics(stores.storage.database, 'player-1');

    expect(overall.winCount).toBe(1);
  });
});
