import type { ReactNode } from 'react';

import type { SetupFieldsProps } from '../../components/gameFeature';
import { TargetField } from '../../components/TargetField';
import type { Database } from '../../db/database';
import { selectRecentOwnGames, type GameListing } from '../../db/historyRepository';
import { getMinimumPlayerCount, validateGameSetup } from '../../scoring/gameSetup';
import { getNameKey } from '../../scoring/playerName';
import type { GameSetup } from '../../scoring/types';
import { useStores } from '../../store/StoresContext';
import { useQuery } from '../../store/useQuery';
import { Chip, ChipScroller } from '../../ui/Chip';
import { CARD_PADDING } from '../../ui/layout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TextField } from '../../ui/TextField';

const SCANNED_GAME_COUNT = 100;
const MAX_RECENT_TITLE_COUNT = 8;

const WIN_MODE_OPTIONS = [
  { value: 'high', label: 'Highest wins' },
  { value: 'low', label: 'Lowest wins' },
] as const;

/** Returns the newest game of each recent title. */
function selectRecentTitles(database: Database): GameListing[] {
  const gamesByTitleKey = new Map<string, GameListing>();
  for (const game of selectRecentOwnGames(database, 'custom', SCANNED_GAME_COUNT)) {
    const titleKey = getNameKey(game.title);
    if (!gamesByTitleKey.has(titleKey)) gamesByTitleKey.set(titleKey, game);
  }
  return [...gamesByTitleKey.values()].slice(0, MAX_RECENT_TITLE_COUNT);
}

export function CustomSetupFields({
  draft,
  onChange,
  hasRecentTitles = true,
}: SetupFieldsProps & { hasRecentTitles?: boolean }): ReactNode {
  const { setup } = draft;
  const { games } = useStores();
  const otherRecentGames = useQuery(selectRecentTitles).filter(
    ({ title }) => getNameKey(title) !== getNameKey(setup.title),
  );
  const setSetup = (nextSetup: GameSetup): void => onChange({ setup: nextSetup });
  const failure = validateGameSetup(setup, getMinimumPlayerCount('custom'));

  function restoreSetup({ id, title }: GameListing): void {
    const game = games.getGame(id);
    setSetup(game.ok ? game.value.state.game : { ...setup, title });
  }

  return (
    <>
      <TextField
        label="Title"
        placeholder="Hearts, Rummy, Scrabble…"
        value={setup.title}
        error={failure?.code === 'invalidTitle' ? failure.message : null}
        selectTextOnFocus
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={(title) => setSetup({ ...setup, title })}
      />
      {hasRecentTitles && otherRecentGames.length > 0 && (
        <ChipScroller inset={CARD_PADDING}>
          {otherRecentGames.map((game) => (
            <Chip key={game.id} label={game.title} onPress={() => restoreSetup(game)} />
          ))}
        </ChipScroller>
      )}
      <SegmentedControl
        label="Who wins"
        options={WIN_MODE_OPTIONS}
        value={setup.winMode}
        onChange={(winMode) => setSetup({ ...setup, winMode })}
      />
      <TargetField setup={setup} isOptional onChange={setSetup} />
    </>
  );
}
