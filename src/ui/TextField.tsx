import { useState, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { FieldError } from './FieldError';
import { FONT_FAMILIES } from './fonts';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { SectionLabel } from './SectionLabel';
import { RADII, SPACING } from './theme';
import { createThemedStyles, useTheme } from './ThemeProvider';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** For a field whose placeholder or icon already names it. The accessible name remains. */
  isLabelHidden?: boolean;
  icon?: Parameters<typeof Icon>[0]['icon'];
  error?: string | null;
  /** A control after the input. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  error,
  trailing,
  value,
  onChangeText,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  // Inside a portal, `value` arrives one commit late, and TextInput would revert the keystroke.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  return (
    <Column gap="sm">
      {!isLabelHidden && <SectionLabel>{label}</SectionLabel>}
      <Row style={[styles.field, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon icon={icon} color="textMuted" size={20} />}
        <TextInput
          aria-label={label}
          autoCorrect={false}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={1.8}
          {...props}
          value={text}
          onChangeText={(nextText) => {
            setText(nextText);
            onChangeText?.(nextText);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        {trailing}
      </Row>
      {error ? <FieldError message={error} /> : null}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    paddingLeft: SPACING.md,
    paddingRight: 2,
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 18,
    color: colors.text,
  },
}));
