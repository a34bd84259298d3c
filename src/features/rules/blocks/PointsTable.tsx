import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatNumber } from '../../../ui/format';
import { Card, Column, Row } from '../../../ui/layout';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { createThemedStyles } from '../../../ui/ThemeProvider';

export interface PointsRow {
  label: string;
  note?: string;
  /** A decorative example, such as dice or cards. */
  example?: ReactNode;
  /** A string describes a score that varies, such as "Sum". */
  points: number | string;
}

interface PointsTableProps {
  title: string;
  detail?: string;
  rows: PointsRow[];
  /** `leading` puts each example in a column before its label, for examples of equal width. */
  examplePosition?: 'leading' | 'below';
}

export function PointsTable({
  title,
  detail,
  rows,
  examplePosition = 'below',
}: PointsTableProps): ReactNode {
  const styles = useStyles();
  return (
    <Section title={title} detail={detail}>
      <Card style={styles.table}>
        {rows.map(({ label, note, example, points }, index) => {
          const value = typeof points === 'number' ? formatNumber(points) : points;
          return (
            <Row
              key={label}
              gap="md"
              accessible
              role="img"
              aria-label={[`${label}: ${value}`, note].filter(Boolean).join('. ')}
              style={[styles.row, index > 0 && styles.divided]}
            >
              {examplePosition === 'leading' && example}
              <Column fill>
                <Text weight="semibold">{label}</Text>
                {note !== undefined && (
                  <Text variant="caption" color="textMuted">
                    {note}
                  </Text>
                )}
                {examplePosition === 'below' && example && (
                  <View style={styles.example}>{example}</View>
                )}
              </Column>
              <Text variant="label" weight="bold" color="accent" maxFontSizeMultiplier={1.3}>
                {value}
              </Text>
            </Row>
          );
        })}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  table: { gap: 0, paddingVertical: SPACING.xs },
  row: { paddingVertical: 10 },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  example: { paddingTop: SPACING.xs },
}));
