import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DieFace } from '../../components/art/DieFace';
import { MAX_STORED_ROLL_COUNT, type DiceRoll } from '../../db/diceRepository';
import { useServices } from '../../platform/ServicesContext';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { formatDay, isSameDay } from '../../ui/format';
import { Card, Column, Row, useIsShortScreen } from '../../ui/layout';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { useTheme } from '../../ui/ThemeProvider';
import { describeRoll } from './describeRoll';

const ROW_HEIGHT = 34;

interface RollHistoryProps {
  /** The newest first. */
  rolls: DiceRoll[];
  onClear(): void;
}

/** The card keeps its height as rolls are added, so that the table above it never moves. */
export function RollHistory({ rolls, onClear }: RollHistoryProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const visibleRowCount = useIsShortScreen() ? 1 : 2;
  return (
    <Card style={styles.card}>
      <Row gap="xs" style={styles.header}>
        <Column fill>
          <SectionLabel>Last rolls</SectionLabel>
        </Column>
        {rolls.length > visibleRowCount && (
          <Button
            label={`See all ${rolls.length}`}
            variant="plain"
            size="small"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {rolls.length > 0 && (
          <Button label="Clear" variant="plain" size="small" onPress={onClear} />
        )}
      </Row>
      <View style={{ minHeight: visibleRowCount * ROW_HEIGHT }}>
        {rolls.length === 0 && (
          <Text color="textMuted">{`Your last ${MAX_STORED_ROLL_COUNT} rolls show up here.`}</Text>
        )}
        {rolls.slice(0, visibleRowCount).map((roll) => (
          <RollRow key={roll.id} roll={roll} />
        ))}
      </View>
      {isSheetOpen && <HistorySheet rolls={rolls} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

function formatRollTime(rolledAt: number, now: number): string {
  return isSameDay(rolledAt, now)
    ? new Date(rolledAt).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' })
    : formatDay(rolledAt, now);
}

function HistorySheet({ rolls, onClose }: { rolls: DiceRoll[]; onClose(): void }): ReactNode {
  const now = useServices().clock.getTime();
  return (
    <BottomSheet title="Last rolls" subtitle="Newest first" onClose={onClose}>
      <Column gap="xs">
        {rolls.map((roll) => (
          <RollRow key={roll.id} roll={roll} time={formatRollTime(roll.rolledAt, now)} />
        ))}
      </Column>
    </BottomSheet>
  );
}

function RollRow({ roll, time }: { roll: DiceRoll; time?: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row accessible role="img" aria-label={describeRoll(roll.values)} style={styles.row}>
      <Row gap="xs">
        {roll.values.map((value, index) => (
          <DieFace
            key={index}
            value={value}
            size={26}
            faceColor={colors.surfaceMuted}
            pipColor={colors.text}
          />
        ))}
      </Row>
      <Column fill>
        <Text variant="caption" color="textMuted" align="right" maxFontSizeMultiplier={1.2}>
          {time}
        </Text>
      </Column>
      <Text
        variant="label"
        weight="bold"
        align="right"
        maxFontSizeMultiplier={1.4}
        style={styles.total}
      >
        {roll.total}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0, paddingBottom: SPACING.sm },
  header: { minHeight: MIN_TOUCH_SIZE, marginRight: -SPACING.md, marginBottom: -SPACING.xs },
  row: { minHeight: ROW_HEIGHT },
  total: { minWidth: 28 },
});
