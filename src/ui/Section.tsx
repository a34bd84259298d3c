import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './layout';
import { Text } from './Text';
import { SPACING } from './theme';

interface SectionProps {
  title: string;
  /** A short qualifier at the trailing edge of the title. */
  detail?: string;
  children: ReactNode;
}

/** A titled part of a long, scrolling screen. */
export function Section({ title, detail, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm" style={styles.section}>
      <Row style={styles.heading}>
        <Text variant="label" weight="bold" role="heading">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACING.xs },
  heading: {
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    rowGap: 0,
    paddingHorizontal: SPACING.xs,
  },
});
