import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Medal } from '../../components/standings/Medal';
import type { RatedGame } from '../../scoring/statistics/types';
import { formatOrdinal } from '../../ui/format';
import { Column } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { GameRow } from '../history/GameRow';

export function RecentGames({ games }: { games: RatedGame[] }): ReactNode {
  return (
    <Section title="Recent games">
      {games.map((game) => (
        <GameRow key={game.id} listing={game} action={<RankAndDate game={game} />} />
      ))}
    </Section>
  );
}

function RankAndDate({ game }: { game: RatedGame }): ReactNode {
  const rank = game.isWin === null ? null : game.rank;
  const date = new Date(game.startedAt).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
  });
  const label = rank === null ? date : `Finished ${formatOrdinal(rank)}, ${date}`;
  return (
    <Column gap="xs" accessible role="img" aria-label={label} style={styles.column}>
      {rank !== null && <Medal rank={rank} />}
      <Text variant="tiny" color="textMuted">
        {date}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: 52, alignItems: 'center', paddingRight: SPACING.sm },
});
