import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NO_VALUE } from '../../ui/format';
import { useContentWidth, useIsShortScreen } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { formatExpression } from './expression';

const MAX_VISIBLE_CHARACTER_COUNT = 32;

interface ExpressionDisplayProps {
  expression: string;
  /** A preview of the effect, or a hint. */
  caption: string;
}

export function ExpressionDisplay({ expression, caption }: ExpressionDisplayProps): ReactNode {
  const width = useContentWidth();
  const isShortScreen = useIsShortScreen();
  const text = formatExpression(expression);
  const visibleText =
    text.length > MAX_VISIBLE_CHARACTER_COUNT
      ? `…${text.slice(text.indexOf(' ', text.length - MAX_VISIBLE_CHARACTER_COUNT))}`
      : text;
  return (
    <View aria-live="polite">
      <View style={[styles.expression, { height: isShortScreen ? 42 : 60 }]}>
        <Text
          variant={isShortScreen ? 'title' : 'display'}
          color={text === '' ? 'textMuted' : 'text'}
          fitWidth={width}
        >
          {visibleText === '' ? NO_VALUE : visibleText}
        </Text>
      </View>
      <Text color="textMuted" align="center" maxFontSizeMultiplier={1.4}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  expression: { alignItems: 'center', justifyContent: 'center' },
});
