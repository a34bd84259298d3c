import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../ui/Text';

export const FIELD_LABEL_WIDTH = 55;

interface FieldProps {
  label: string;
  /** Puts the label above the control, which then has the whole width. */
  isStacked: boolean;
  children: ReactNode;
}

export function Field({ label, isStacked, children }: FieldProps): ReactNode {
  return (
    <View style={isStacked ? styles.stacked : styles.inline}>
      <Text
        variant="caption"
        weight="semibold"
        color="textMuted"
        style={!isStacked && styles.label}
      >
        {label}
      </Text>
      <View style={!isStacked && styles.control}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: 2 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  label: { width: FIELD_LABEL_WIDTH },
  control: { flex: 1, minWidth: 0 },
});
