import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ScorecardTable } from '../../components/ScorecardTable';
import { BottomSheet } from '../../ui/BottomSheet';
import { useContentWidth } from '../../ui/layout';
import { SPACING } from '../../ui/theme';

const TABLE_HEIGHT_FRACTION = 0.78;
/** Cancels the table's own padding, which leaves more width for eight columns. */
const TABLE_OUTSET = SPACING.sm;

export function AllPlayersSheet({ onClose }: { onClose(): void }): ReactNode {
  const width = useContentWidth() + 2 * TABLE_OUTSET;
  const maxHeight = useWindowDimensions().height * TABLE_HEIGHT_FRACTION;
  return (
    <BottomSheet title="All players" onClose={onClose}>
      <View style={styles.table}>
        <ScorecardTable width={width} maxHeight={maxHeight} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ table: { marginHorizontal: -TABLE_OUTSET } });
