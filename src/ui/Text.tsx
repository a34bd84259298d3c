import type { ReactNode } from 'react';
import {
  Text as NativeText,
  PixelRatio,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { FONT_FAMILIES } from './fonts';
import { INK, WHITE } from './theme';
import { createThemedStyles } from './ThemeProvider';

// Large variants scale less with the system font size: they are already legible.
const VARIANTS = {
  tiny: { fontSize: 11, weight: 'semibold', maxScale: 1.4 },
  caption: { fontSize: 13, weight: 'regular', maxScale: 2 },
  body: { fontSize: 16, weight: 'regular', maxScale: 2 },
  label: { fontSize: 18, weight: 'semibold', maxScale: 1.8 },
  heading: { fontSize: 22, weight: 'bold', maxScale: 1.5 },
  title: { fontSize: 32, weight: 'bold', maxScale: 1.2 },
  display: { fontSize: 44, weight: 'bold', maxScale: 1.1 },
  giant: { fontSize: 84, weight: 'bold', maxScale: 1 },
} as const;

const LINE_HEIGHT_RATIO = 1.25;
const DIGIT_WIDTH_RATIO = 0.62;

const BASE_STYLE: TextStyle = {
  fontVariant: ['tabular-nums'],
  includeFontPadding: false,
  // Without these, a right-to-left name would leave its avatar and reverse its sentence.
  textAlign: 'left',
  writingDirection: 'ltr',
};

export type TextVariant = keyof typeof VARIANTS;
/** `ink` and `white` are the same in both schemes, for player colors and solid accents. */
export type TextColor = keyof ReturnType<typeof useColorStyles>;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: keyof typeof FONT_FAMILIES;
  color?: TextColor;
  align?: keyof typeof alignStyles;
  /** Shrinks a one-line string so that it is never wider than this many points. */
  fitWidth?: number;
}

function getSizeStyle(fontSize: number): TextStyle {
  return { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) };
}

/** Returns an upper bound for the width of `text`, a formatted number, in bold. */
export function estimateNumberWidth(text: string, variant: TextVariant): number {
  const { fontSize, maxScale } = VARIANTS[variant];
  const scale = Math.min(PixelRatio.getFontScale(), maxScale);
  return Math.ceil(text.length * DIGIT_WIDTH_RATIO * fontSize * scale);
}

function getFittedStyle(text: string, variant: TextVariant, fitWidth: number): TextStyle | null {
  const ratio = fitWidth / estimateNumberWidth(text, variant);
  return ratio < 1 ? getSizeStyle(Math.floor(VARIANTS[variant].fontSize * ratio)) : null;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  fitWidth,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const colorStyles = useColorStyles();
  const fittedStyle =
    fitWidth === undefined ? null : getFittedStyle(String(children), variant, fitWidth);
  return (
    <NativeText
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      // Unlike View, Text does not map `aria-live` on Android.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      {...props}
      style={[
        sizeStyles[variant],
        weightStyles[weight ?? VARIANTS[variant].weight],
        colorStyles[color],
        align && alignStyles[align],
        fittedStyle,
        style,
      ]}
    >
      {children}
    </NativeText>
  );
}

const sizeStyles = StyleSheet.create<Record<string, TextStyle>>(
  Object.fromEntries(
    Object.entries(VARIANTS).map(([name, { fontSize }]) => [
      name,
      { ...BASE_STYLE, ...getSizeStyle(fontSize) },
    ]),
  ),
);

const weightStyles = StyleSheet.create({
  regular: { fontFamily: FONT_FAMILIES.regular },
  semibold: { fontFamily: FONT_FAMILIES.semibold },
  bold: { fontFamily: FONT_FAMILIES.bold },
});

const alignStyles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const useColorStyles = createThemedStyles(({ colors }) => ({
  text: { color: colors.text },
  textMuted: { color: colors.textMuted },
  accent: { color: colors.accent },
  onAccent: { color: colors.onAccent },
  danger: { color: colors.danger },
  success: { color: colors.success },
  ink: { color: INK },
  white: { color: WHITE },
}));
