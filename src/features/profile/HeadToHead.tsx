import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/players/Avatar';
import type { HeadToHeadRecord } from '../../scoring/statistics/headToHead';
import { formatCount, formatNumber } from '../../ui/format';
import { Section } from '../../ui/Section';
import { RADII } from '../../ui/theme';
import { useTheme } from '../../ui/ThemeProvider';
import { ExpandableCard } from './ExpandableCard';
import { RecordRow } from './RecordRow';

function describeRecord(record: HeadToHeadRecord): string {
  const { playerId, isDeleted, winCount, lossCount, tieCount } = record;
  const margin = formatNumber(Math.abs(winCount - lossCount));
  const lead = winCount > lossCount ? `Up by ${margin}` : `Down by ${margin}`;
  return [
    winCount === lossCount ? 'All square' : lead,
    tieCount > 0 && formatCount(tieCount, 'tie'),
    isDeleted && 'deleted player',
    playerId === null && 'in joined games',
  ]
    .filter(Boolean)
    .join(' · ');
}

interface HeadToHeadProps {
  playerColor: string;
  records: HeadToHeadRecord[];
}

export function HeadToHead({ playerColor, records }: HeadToHeadProps): ReactNode {
  return (
    <Section title="Head to head" detail="Finished ahead – behind">
      <ExpandableCard
        items={records}
        noun="opponents"
        renderItem={(record) => <OpponentRow playerColor={playerColor} record={record} />}
      />
    </Section>
  );
}

interface OpponentRowProps {
  playerColor: string;
  record: HeadToHeadRecord;
}

function OpponentRow({ playerColor, record }: OpponentRowProps): ReactNode {
  const { colors } = useTheme();
  const { displayName, color, winCount, lossCount, tieCount } = record;
  const detail = describeRecord(record);
  const segments = [
    { flex: winCount, backgroundColor: playerColor },
    { flex: tieCount, backgroundColor: colors.border },
    { flex: lossCount, backgroundColor: color },
  ].filter(({ flex }) => flex > 0);
  return (
    <RecordRow
      label={`Against ${displayName}, ${winCount} ahead, ${lossCount} behind, ${detail}`}
      leading={<Avatar name={displayName} color={color} size={44} />}
      title={displayName}
      detail={detail}
      value={`${formatNumber(winCount)}–${formatNumber(lossCount)}`}
      bar={
        <View style={styles.bar}>
          {segments.map((segment, index) => (
            <View key={index} style={[styles.segment, segment]} />
          ))}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 6, borderRadius: RADII.full },
});
