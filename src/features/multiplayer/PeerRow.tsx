import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, Row } from '../../ui/layout';

/** At font scale 1. The action wraps below text that would be narrower than this. */
const MIN_TEXT_WIDTH = 88;

interface PeerRowProps {
  avatar: ReactNode;
  action: ReactNode;
  /** The name and status, which a screen reader reads as one element. */
  children: ReactNode;
}

/** A guest or a nearby host, with one button. */
export function PeerRow({ avatar, action, children }: PeerRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="md" style={styles.row}>
      {avatar}
      <Column fill accessible style={{ minWidth: MIN_TEXT_WIDTH * fontScale }}>
        {children}
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexWrap: 'wrap', justifyContent: 'flex-end' } });
