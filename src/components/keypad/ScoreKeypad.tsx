import Delete from 'lucide-react-native/icons/delete';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { useContentWidth, useIsShortScreen } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';
import { Touchable } from '../../ui/Touchable';
import { useFeedback } from '../../ui/useFeedback';
import type { KeypadKey } from './expression';

const KEY_ROWS: KeypadKey[][] = [
  ['1', '2', '3', 'backspace'],
  ['4', '5', '6', '-'],
  ['7', '8', '9', '+'],
];

const OPERATOR_KEYS: Partial<Record<KeypadKey, { label: string; icon: typeof Plus }>> = {
  backspace: { label: 'Backspace', icon: Delete },
  '-': { label: 'Minus', icon: Minus },
  '+': { label: 'Plus', icon: Plus },
};

interface ScoreKeypadProps {
  onKeyPress(key: KeypadKey): void;
  /** The confirm button, which fills the last row beside the zero. */
  children: ReactNode;
}

/** Belongs in a sheet's `footer`, so that it never scrolls out of view. */
export function ScoreKeypad({ onKeyPress, children }: ScoreKeypadProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.keypad}>
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map((key) => (
            <Key key={key} keypadKey={key} onKeyPress={onKeyPress} />
          ))}
        </View>
      ))}
      <View style={styles.row}>
        <Key keypadKey="0" onKeyPress={onKeyPress} />
        <View style={styles.confirm}>{children}</View>
      </View>
    </View>
  );
}

function Key({
  keypadKey,
  onKeyPress,
}: Pick<ScoreKeypadProps, 'onKeyPress'> & { keypadKey: KeypadKey }): ReactNode {
  const styles = useStyles();
  const { playHaptic } = useFeedback();
  const width = (useContentWidth() - 3 * SPACING.sm) / 4;
  const minHeight = useIsShortScreen() ? 44 : 58;
  const operator = OPERATOR_KEYS[keypadKey];
  return (
    <Touchable
      label={operator?.label ?? keypadKey}
      isRepeatable
      onPress={() => {
        playHaptic('selection');
        onKeyPress(keypadKey);
      }}
      style={[styles.key, { width, minHeight }]}
    >
      {operator ? (
        <Icon icon={operator.icon} color="accent" size={24} />
      ) : (
        <Text variant="heading" weight="semibold">
          {keypadKey}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  keypad: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card - 2,
    backgroundColor: colors.surfaceMuted,
  },
  confirm: { flex: 1, minWidth: 0, justifyContent: 'center' },
}));
