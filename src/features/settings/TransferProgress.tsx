import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Progress } from '../../backup/batches';
import { formatNumber } from '../../ui/format';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

const STAGE_LABELS: Record<Progress['stage'], string> = {
  reading: 'Collecting games',
  validating: 'Checking the backup',
  comparing: 'Looking for new games',
  writing: 'Adding games',
};

/** A null `progress` means that the number of games is not known yet. */
export function TransferProgress({ progress }: { progress: Progress | null }): ReactNode {
  const label = progress ? STAGE_LABELS[progress.stage] : 'Getting ready';
  const fraction = progress ? progress.completedCount / progress.totalCount : 0;
  return (
    <Column gap="md" style={styles.container}>
      <Row style={styles.labels}>
        <Text weight="semibold">{label}</Text>
        {progress && (
          <Text color="textMuted">
            {`${formatNumber(progress.completedCount)} of ${formatNumber(progress.totalCount)}`}
          </Text>
        )}
      </Row>
      {/* The key starts each stage at zero without animating backward. */}
      <ProgressBar key={label} label={label} fraction={fraction} height={12} />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.md },
  labels: { justifyContent: 'space-between', flexWrap: 'wrap' },
});
