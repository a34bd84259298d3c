import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from './layout';
import { OverlayHost } from './OverlayHost';
import { MAX_SCREEN_WIDTH, SPACING } from './theme';
import { createThemedStyles } from './ThemeProvider';

interface ScreenProps {
  header?: ReactNode;
  /** A row of buttons that stays at the bottom. */
  footer?: ReactNode;
  /** False when `children` hold their own list or must not scroll. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Safe areas, margins, keyboard avoidance and the overlay host of every screen. */
export function Screen({ header, footer, isScrollable = true, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInsetStyle = { paddingBottom: Math.max(insets.bottom, SPACING.md) };
  const bodyStyle = [styles.column, styles.body, !footer && bottomInsetStyle];
  return (
    <View style={styles.screen}>
      <OverlayHost>
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
          {header && <View style={[styles.column, styles.header]}>{header}</View>}
          {isScrollable ? (
            <ScrollView
              contentContainerStyle={bodyStyle}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[bodyStyle, styles.fill]}>{children}</View>
          )}
          {footer && <Row style={[styles.column, styles.footer, bottomInsetStyle]}>{footer}</Row>}
        </KeyboardAvoidingView>
      </OverlayHost>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_SCREEN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  header: { paddingTop: SPACING.sm, paddingBottom: SPACING.md, gap: SPACING.md },
  body: { flexGrow: 1, gap: SPACING.md },
  footer: { paddingTop: SPACING.md, alignItems: 'stretch' },
}));
