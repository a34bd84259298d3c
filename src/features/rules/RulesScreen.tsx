import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GameBadge } from '../../components/art/GameArt';
import { GAME_CATALOG } from '../../components/gameCatalog';
import type { ScreenProps } from '../../navigation/routes';
import { GAME_TYPES } from '../../scoring/types';
import { Header } from '../../ui/Header';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { ListCard } from '../../ui/ListCard';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { GUIDES } from './guides/guides';

export function RulesScreen({ navigation }: ScreenProps<'Rules'>): ReactNode {
  return (
    <Screen header={<Header title="Rules" subtitle="How to play and what scores" />}>
      <Column gap="sm">
        {GAME_TYPES.map((gameType) => (
          <ListCard
            key={gameType}
            label={`${GAME_CATALOG[gameType].name} rules`}
            onPress={() => navigation.navigate('GameRules', { gameType })}
          >
            <GameBadge gameType={gameType} size={52} />
            <Column fill>
              <Text variant="label">{GAME_CATALOG[gameType].name}</Text>
              <Text variant="caption" color="textMuted">
                {GUIDES[gameType].summary}
              </Text>
            </Column>
            <View style={styles.chevron}>
              <Icon icon={ChevronRight} color="textMuted" size={20} />
            </View>
          </ListCard>
        ))}
      </Column>
      <Text variant="caption" color="textMuted" style={styles.notice}>
        Game names are trademarks of their owners. This app is not affiliated with or endorsed by
        them.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chevron: { paddingRight: SPACING.xs },
  notice: { paddingHorizontal: SPACING.xs },
});
