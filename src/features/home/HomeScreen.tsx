import BookOpen from 'lucide-react-native/icons/book-open';
import Dices from 'lucide-react-native/icons/dices';
import Pointer from 'lucide-react-native/icons/pointer';
import Radio from 'lucide-react-native/icons/radio';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { ToolTile } from '../../components/ToolTile';
import type { ScreenProps } from '../../navigation/routes';
import { useQuery } from '../../store/useQuery';
import { formatCount } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { HomeSessionStrip } from '../multiplayer/HomeSessionStrip';
import { GameGrid } from './GameGrid';
import { LinkTile } from './LinkTile';
import { ResumeCard } from './ResumeCard';
import { selectHomeSummary } from './selectHomeSummary';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const { resumableGame, unfinishedGameCount, gameCount, playerCount } =
    useQuery(selectHomeSummary);
  const header = (
    <Row>
      <Column fill>
        <Text variant="title" role="heading" numberOfLines={1}>
          Scorekeeper
        </Text>
      </Column>
      <IconButton
        label="Settings"
        icon={Settings}
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
  return (
    <Screen
      header={
        <>
          {header}
          <HomeSessionStrip />
        </>
      }
    >
      {gameCount === 0 && <Text color="textMuted">No games yet — pick a game to start</Text>}
      {resumableGame && (
        <ResumeCard listing={resumableGame} otherGameCount={unfinishedGameCount - 1} />
      )}
      <GameGrid onSelect={(gameType) => navigation.navigate('NewGame', { gameType })} />
      <Row>
        <ToolTile
          label="Who starts"
          icon={Pointer}
          onPress={() => navigation.navigate('StarterPicker')}
        />
        <ToolTile label="Dice" icon={Dices} onPress={() => navigation.navigate('Dice')} />
        <ToolTile label="Rules" icon={BookOpen} onPress={() => navigation.navigate('Rules')} />
        <ToolTile label="Join" icon={Radio} onPress={() => navigation.navigate('Join')} />
      </Row>
      <Row>
        <LinkTile
          label="History"
          detail={formatCount(gameCount, 'game')}
          icon={History}
          onPress={() => navigation.navigate('History')}
        />
        <LinkTile
          label="Players"
          detail={formatCount(playerCount, 'player')}
          icon={Users}
          onPress={() => navigation.navigate('Players')}
        />
      </Row>
    </Screen>
  );
}
