import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatNumber } from './format';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { Text } from './Text';

interface StepperProps {
  /** Names the buttons: "Decrease {label}" and "Increase {label}". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  isDisabled?: boolean;
  onChange(value: number): void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  isDisabled = false,
  onChange,
}: StepperProps): ReactNode {
  return (
    <Row>
      <IconButton
        label={`Decrease ${label}`}
        icon={Minus}
        variant="secondary"
        isRepeatable
        isDisabled={isDisabled || value - step < min}
        onPress={() => onChange(value - step)}
      />
      <Text variant="heading" align="center" aria-live="polite" style={styles.value}>
        {formatNumber(value)}
      </Text>
      <IconButton
        label={`Increase ${label}`}
        icon={Plus}
        variant="primary"
        isRepeatable
        isDisabled={isDisabled || value + step > max}
        onPress={() => onChange(value + step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 28 } });
