import { describeLead, getRankedPlayers } from '../../components/standings/rankedPlayers';
import type { Result } from '../../scoring/result';
import type { OpenGame } from '../../store/GameStore';
import { getGameFeature } from './getGameFeature';

/** Returns the texts that summarize an unfinished game in a list. */
export function describeActiveGame(game: Result<OpenGame>): { progress: string; lead: string } {
  if (!game.ok) return { progress: 'Unfinished', lead: game.failure.message };
  const { state, result } = game.value;
  const feature = getGameFeature(state.game.type);
  return {
    progress: feature.describeProgress(state),
    lead: describeLead(getRankedPlayers(state, result, feature)),
  };
}
