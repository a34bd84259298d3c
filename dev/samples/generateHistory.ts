import { createRange } from '../../src/scoring/numbers';
import { GAME_TYPES, type GameState, type GameType } from '../../src/scoring/types';
import { createGamePlayers, createPlayers, SAMPLE_PLAYER_NAMES } from './createGameState';
import { generateGame } from './generateGame';
import { createRandom } from './random';
import { HOUR_MS, pickSetup, type Sample } from './sample';

const GAME_INTERVAL_MS = 4 * HOUR_MS;
const TEMPLATES_PER_TYPE = 40;
const TYPES_OTHER_THAN_GOLF = GAME_TYPES.filter((type) => type !== 'golf');

/**
 * Generates `gameCount` finished games, newest first. The first player is in every tenth game, and
 * a fifth of those are golf. For speed, games share the score rows of a pool of played templates.
 */
export function generateHistory({
  gameCount,
  seed,
  now,
}: {
  gameCount: number;
  seed: number;
  now: number;
}): Sample {
  const random = createRandom(seed);
  const names = ['', ' B', ' C'].flatMap((suffix) =>
    SAMPLE_PLAYER_NAMES.map((name) => name + suffix),
  );
  const players = createPlayers(names, now - (gameCount + 1) * GAME_INTERVAL_MS);
  const templates = new Map<string, GameState>();

  function pickTemplate(type: GameType): GameState {
    const key = `${type}/${random.getInteger(1, TEMPLATES_PER_TYPE)}`;
    const template =
      templates.get(key) ??
      generateGame({
        ...pickSetup(type, random),
        seed: random.getInteger(0, 1_000_000),
        playerCount: random.getInteger(2, 4),
      });
    templates.set(key, template);
    return template;
  }

  function createGame(index: number): GameState {
    const hasFirstPlayer = index % 10 === 0;
    const types = hasFirstPlayer ? TYPES_OTHER_THAN_GOLF : GAME_TYPES;
    const template = pickTemplate(index % 50 === 0 ? 'golf' : random.pickItem(types));
    const participants = random.pickItems(players.slice(1), template.players.length);
    if (hasFirstPlayer) {
      participants.splice(random.getInteger(0, participants.length - 1), 1, ...players.slice(0, 1));
    }
    const startedAt = now - (index + 1) * GAME_INTERVAL_MS;
    return {
      ...template,
      game: { ...template.game, id: `game-${index + 1}`, startedAt, endedAt: startedAt + HOUR_MS },
      players: createGamePlayers(participants).map((player) => {
        const { finalScore, rank, isComplete } = template.players[player.seat] ?? player;
        return { ...player, finalScore, rank, isComplete };
      }),
    };
  }

  return { players, games: createRange(0, gameCount - 1).map(createGame) };
}
