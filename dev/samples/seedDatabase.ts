import { runTransaction, type Database } from '../../src/db/database';
import { insertGameState } from '../../src/db/gameRepository';
import { insertPlayer } from '../../src/db/playerRepository';
import type { IdService } from '../../src/platform/services';
import type { GameState, Player } from '../../src/scoring/types';

export function seedDatabase(
  database: Database,
  history: { players: Player[]; games: GameState[] },
  ids: IdService,
): void {
  const createId = (): string => ids.createId();
  runTransaction(database, () => {
    for (const player of history.players) insertPlayer(database, player);
    for (const state of history.games) {
      const stamp = { createId, updatedAt: state.game.startedAt, authorDevice: 'sample' };
      insertGameState(database, state, stamp);
    }
  });
}
