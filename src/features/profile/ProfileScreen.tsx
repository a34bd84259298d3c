import Pencil from 'lucide-react-native/icons/pencil';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactNode } from 'react';

import { PlayerFormSheet } from '../../components/players/PlayerFormSheet';
import { selectPlayers } from '../../db/playerRepository';
import { selectPlayerStatistics } from '../../db/statisticsRepository';
import type { ScreenProps } from '../../navigation/routes';
import { useQuery } from '../../store/useQuery';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { BestScores } from './BestScores';
import { formatMonth } from './formatStatistics';
import { GolfAnalysis } from './GolfAnalysis';
import { HeadToHead } from './HeadToHead';
import { ProfileHero } from './ProfileHero';
import { RecentGames } from './RecentGames';
import { WinRates } from './WinRates';
import { WinStreakCard } from './WinStreakCard';

export function ProfileScreen({ navigation, route }: ScreenProps<'Profile'>): ReactNode {
  const { playerId } = route.params;
  const player = useQuery(selectPlayers).find(({ id }) => id === playerId);
  const statistics = useQuery((database) => selectPlayerStatistics(database, playerId));
  const [isEditing, setIsEditing] = useState(false);

  // A player who was just deleted is absent while the screen closes.
  if (!player) return <Screen header={<Header title="Trophy Room" />}>{null}</Screen>;

  const { overall, streaks, firstPlayedAt, categories, golf, opponents, recentGames } = statistics;
  const isEmpty = firstPlayedAt === null;
  const header = (
    <Header
      title="Trophy Room"
      subtitle={isEmpty ? 'No games yet' : `Playing since ${formatMonth(firstPlayedAt)}`}
    >
      <IconButton label={`Edit ${player.name}`} icon={Pencil} onPress={() => setIsEditing(true)} />
    </Header>
  );
  return (
    <Screen
      header={header}
      footer={
        isEmpty && <Button label="Pick a game" flex={1} onPress={() => navigation.popToTop()} />
      }
    >
      <ProfileHero player={player} record={overall} />
      {isEmpty ? (
        <EmptyState
          icon={Trophy}
          title="Room for a first trophy"
          message="Finish a game to start collecting wins, best scores and streaks."
        />
      ) : (
        <>
          <WinStreakCard streaks={streaks} />
          <BestScores categories={categories} />
          <WinRates categories={categories} />
          <GolfAnalysis golf={golf} />
          {opponents.length > 0 && <HeadToHead playerColor={player.color} records={opponents} />}
          <RecentGames games={recentGames} />
        </>
      )}
      {isEditing && (
        <PlayerFormSheet
          player={player}
          onClose={() => setIsEditing(false)}
          onDeleted={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}
