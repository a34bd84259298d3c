import { createRowUpsert } from '../../src/scoring/rowChanges';
import type { RoundEntry } from '../../src/scoring/types';
import { createRemoteWriter } from './createRemoteWriter';
import { getState, unwrapResult, type TestGameOptions } from './createTestStores';
import { renderGame } from './renderApp';

/** Renders a game that starts with `entries`. `receiveEntry` stores another phone's entry. */
export async function renderRoundGame(options: TestGameOptions, entries: RoundEntry[] = []) {
  const writeRemotely = createRemoteWriter();
  const services = await renderGame(options, (stores, gameId) => {
    for (const entry of entries) {
      const changes = [createRowUpsert(getState(stores, gameId), 'roundEntries', entry)];
      unwrapResult(stores.games.commitMutation({ gameId, changes }));
    }
  });
  const receiveEntry = (entry: RoundEntry) =>
    writeRemotely((state) => [createRowUpsert(state, 'roundEntries', entry)]);
  return { services, receiveEntry };
}
