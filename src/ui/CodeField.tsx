import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { FieldError } from './FieldError';
import { Column } from './layout';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';
import { RADII, SPACING } from './theme';
import { createThemedStyles } from './ThemeProvider';

interface CodeTilesProps {
  code: string;
  length: number;
  focusedIndex?: number;
  isInvalid?: boolean;
}

/** One tile per character, in two groups. Decorative: the parent supplies the accessible name. */
export function CodeTiles({ code, length, focusedIndex, isInvalid }: CodeTilesProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tiles}>
      {Array.from({ length }, (_, index) => (
        <View
          key={index}
          style={[
            styles.tile,
            index === length / 2 && styles.groupStart,
            index === focusedIndex && styles.focused,
            isInvalid && styles.invalid,
          ]}
        >
          <Text variant="title" maxFontSizeMultiplier={1}>
            {code[index]}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface CodeFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'onChangeText' | 'onSubmitEditing'
> {
  label: string;
  value: string;
  length: number;
  error: string | null;
}

/** A text input for the system keyboard, drawn as `CodeTiles`. */
export function CodeField({ label, value, length, error, ...props }: CodeFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="sm">
      <SectionLabel>{label}</SectionLabel>
      <View>
        <CodeTiles
          code={value}
          length={length}
          focusedIndex={isFocused ? Math.min(value.length, length - 1) : undefined}
          isInvalid={error !== null}
        />
        <TextInput
          {...props}
          aria-label={label}
          value={value}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          // Android's suggestions duplicate characters when the value differs from the typed text.
          keyboardType={Platform.OS === 'android' ? 'visible-password' : 'ascii-capable'}
          returnKeyType="go"
          caretHidden
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error !== null && <FieldError message={error} />}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control - 2,
    borderWidth: 2,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  groupStart: { marginLeft: SPACING.sm },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches to a view with opacity 0. The small font puts every tap after the text.
  input: { opacity: 0.02, fontSize: 1, color: colors.surfaceMuted },
}));
