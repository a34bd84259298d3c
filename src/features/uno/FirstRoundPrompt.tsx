import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlayingCard } from '../../components/art/PlayingCard';
import { useIsShortScreen } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

export function FirstRoundPrompt(): ReactNode {
  const width = useIsShortScreen() ? 44 : 68;
  return (
    <View style={styles.container}>
      <View style={styles.cards}>
        <View style={styles.leftCard}>
          <PlayingCard face={7} color="green" width={width} />
        </View>
        <PlayingCard face="drawTwo" color="yellow" width={width} />
        <View style={styles.rightCard}>
          <PlayingCard face="wild" width={width} />
        </View>
      </View>
      <Text variant="heading" role="heading" align="center" maxFontSizeMultiplier={1.2}>
        No rounds yet
      </Text>
      <Text color="textMuted" align="center" maxFontSizeMultiplier={1.3} style={styles.message}>
        When someone goes out, pick them and count the cards in the other hands.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  cards: { flexDirection: 'row', marginBottom: SPACING.lg },
  leftCard: { transform: [{ translateX: 6 }, { translateY: 7 }, { rotate: '-14deg' }] },
  rightCard: { transform: [{ translateX: -6 }, { translateY: 7 }, { rotate: '14deg' }] },
  message: { maxWidth: 300 },
});
