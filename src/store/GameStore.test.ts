import {
  commitPoints,
  commitRounds,
  createGame,
  createTestStores,
  getState,
  unwrapResult,
} from '../../test/support/createTestStores';
import { createRowDeletion } from '../scoring/rowChanges';
import { openStores } from './openStores';

const FIRST_ENTRY = { seat: 0, round: 1, points: 25 };
const LATE_PLAYER = { playerId: null, displayName: 'Ada', color: '#FF7A66' };

async function createStoresWithGame(options = {}) {
  const stores = await createTestStores();
  const gameId = createGame(stores, options);
  const readStoredState = async () => getState(await openStores(stores.services), gameId);
  return { stores, games: stores.games, gameId, readStoredState };
}

describe('commitMutation', () => {
  it('stores the entry before it returns', async () => {
    const { stores, gameId, readStoredState } = await createStoresWithGame();
    commitPoints(stores, gameId, FIRST_ENTRY);
    expect((await readStoredState()).roundEntries).toEqual([{ ...FIRST_ENTRY, meta: {} }]);
  });

  it('replaces the stored row on an edit', async () => {
    const { stores, gameId, readStoredState } = await createStoresWithGame();
    commitPoints(stores, gameId, FIRST_ENTRY);
    commitPoints(stores, gameId, { ...FIRST_ENTRY, points: -3 });
    expect((await readStoredState()).roundEntries).toMatchObject([{ points: -3 }]);
  });

  it('deletes only the cleared row', async () => {
    const { stores, games, gameId, readStoredState } = await createStoresWithGame();
    commitRounds(stores, gameId, [[25, 40]]);
    const change = createRowDeletion('roundEntries', { ...FIRST_ENTRY, meta: {} });
    games.commitMutation({ gameId, changes: [change] });
    expect((await readStoredState()).roundEntries).toMatchObject([{ seat: 1, points: 40 }]);
  });

  it('stores an absent green override as null', async () => {
    const { games, gameId, readStoredState } = await createStoresWithGame({ type: 'golf' });
    const after = { seat: 0, hole: 1, strokes: 4, putts: null, fairway: 'hit', girOverride: null };
    games.commitMutation({ gameId, changes: [{ table: 'golfScores', before: null, after }] });
    expect((await readStoredState()).golfScores).toEqual([after]);
  });

  it('notifies subscribers once', async () => {
    const { stores, games, gameId } = await createStoresWithGame();
    const listener = jest.fn();
    games.subscribe(listener);
    commitPoints(stores, gameId, FIRST_ENTRY);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('refuses a change whose before differs from the stored row', async () => {
    const { stores, games, gameId } = await createStoresWithGame();
    commitPoints(stores, gameId, FIRST_ENTRY);
    const after = { ...FIRST_ENTRY, points: 7, meta: {} };
    const changes = [{ table: 'roundEntries', before: null, after }];
    expect(games.commitMutation({ gameId, changes })).toMatchObject({
      failure: { code: 'conflict' },
    });
  });

  it('refuses an entry in a finished game', async () => {
    const { stores, games, gameId } = await createStoresWithGame();
    games.finishGame(gameId);
    expect(commitPoints(stores, gameId, FIRST_ENTRY)).toMatchObject({
      failure: { code: 'gameNotActive' },
    });
  });

  it('keeps the state in memory unchanged when the write fails', async () => {
    const { stores, gameId } = await createStoresWithGame();
    stores.services.sqlite.failStatements(/^commit/);
    commitPoints(stores, gameId, FIRST_ENTRY);
    expect(getState(stores, gameId).roundEntries).toEqual([]);
  });
});

describe('undo and redo', () => {
  it('undoes the latest entry', async () => {
    const { stores, games, gameId, readStoredState } = await createStoresWithGame();
    commitRounds(stores, gameId, [[25, 40]]);
    games.undoMutation(gameId);
    expect((await readStoredState()).roundEntries).toMatchObject([{ points: 25 }]);
  });

  it('redoes an undone entry', async () => {
    const { stores, games, gameId } = await createStoresWithGame();
    commitPoints(stores, gameId, FIRST_ENTRY);
    games.undoMutation(gameId);
    games.redoMutation(gameId);
    expect(getState(stores, gameId).roundEntries).toMatchObject([FIRST_ENTRY]);
  });

  it('clears the redo stack on a new entry', async () => {
    const { stores, games, gameId } = await createStoresWithGame();
    commitPoints(stores, gameId, FIRST_ENTRY);
    games.undoMutation(gameId);
    commitPoints(stores, gameId, { seat: 1, round: 1, points: 4 });
    expect(unwrapResult(games.getGame(gameId)).redoStack).toEqual([]);
  });

  it('can retry an undo whose write failed', async () => {
    const { stores, games, gameId } = await createStoresWithGame();
    commitPoints(stores, gameId, FIRST_ENTRY);
    stores.services.sqlite.failStatements(/^delete/);
    games.undoMutation(gameId);
    stores.services.sqlite.clearFailures();
    games.undoMutation(gameId);
    expect(getState(stores, gameId).roundEntries).toEqual([]);
  });
});

describe('game-level changes', () => {
  it('stores final scores and ranks on finish', async () => {
    const { stores, games, gameId, readStoredState } = await createStoresWithGame();
    commitRounds(stores, gameId, [[25, 40]]);
    games.finishGame(gameId);
    expect((await readStoredState()).players).toMatchObject([
      { finalScore: 25, rank: 2, isComplete: true },
      { finalScore: 40, rank: 1, isComplete: true },
    ]);
  });

  it('clears final scores and ranks on reopen', async () => {
    const { stores, games, gameId, readStoredState } = await createStoresWithGame();
    commitRounds(stores, gameId, [[25, 40]]);
    games.finishGame(gameId);
    games.reopenGame(gameId);
    expect((await readStoredState()).players[1]).toMatchObject({
      finalScore: null,
      rank: null,
      isComplete: null,
    });
  });

  it('stores no ranks for an abandoned game', async () => {
    const { stores, games, gameId, readStoredState } = await createStoresWithGame();
    commitRounds(stores, gameId, [[25, 40]]);
    games.abandonGame(gameId);
    expect((await readStoredState()).players).toMatchObject([{ rank: null }, { rank: null }]);
  });

  it('stores a starting score in the round before the open one', async () => {
    const { stores, games, gameId, readStoredState } = await createStoresWithGame();
    commitRounds(stores, gameId, [[25, 40], [3]]);
    games.addGamePlayer(gameId, LATE_PLAYER, 30);
    expect((await readStoredState()).roundEntries).toContainEqual({
      seat: 2,
      round: 1,
      points: 30,
      meta: { startingScore: true },
    });
  });

  it('gives a late player an unused color', async () => {
    const { stores, games, gameId } = await createStoresWithGame();
    games.addGamePlayer(gameId, LATE_PLAYER, 0);
    const colors = getState(stores, gameId).players.map(({ color }) => color);
    expect(colors).toEqual(['#FF7A66', '#5AB4FF', '#45D0A0']);
  });

  it('refuses a ninth player', async () => {
    const { games, gameId } = await createStoresWithGame({ names: [...'ABCDEFGH'] });
    expect(games.addGamePlayer(gameId, LATE_PLAYER, 0)).toMatchObject({
      failure: { message: 'A game can have up to 8 players.' },
    });
  });

  it('reports a deleted game as not found', async () => {
    const { games, gameId } = await createStoresWithGame();
    games.getGame(gameId);
    games.deleteGame(gameId);
    expect(games.getGame(gameId)).toMatchObject({ failure: { code: 'gameNotFound' } });
  });
});

describe('a write hook', () => {
  it('rolls the entry back if it throws', async () => {
    const { stores, games, gameId, readStoredState } = await createStoresWithGame();
    games.addWriteHook(() => {
      throw new Error('Hook failed');
    });
    expect(commitPoints(stores, gameId, FIRST_ENTRY).ok).toBe(false);
    expect((await readStoredState()).roundEntries).toEqual([]);
  });

  it('finishes before subscribers are notified', async () => {
    const { stores, games, gameId } = await createStoresWithGame();
    const calls = [];
    games.subscribe(() => calls.push('subscriber'));
    games.addWriteHook(() => () => calls.push('afterCommit'));
    commitPoints(stores, gameId, FIRST_ENTRY);
    expect(calls).toEqual(['afterCommit', 'subscriber']);
  });
});
