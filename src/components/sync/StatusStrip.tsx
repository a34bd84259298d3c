import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { formatCount } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { useContentWidth, useIsShortScreen } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/theme';
import { createThemedStyles, useTheme } from '../../ui/ThemeProvider';
import { Touchable } from '../../ui/Touchable';
import { StatusDot } from './StatusDot';

const MAX_FONT_SCALE = 1.2;
const WIDE_CONTENT_WIDTH = 355;

export interface StripContent {
  message: string;
  /** Without an icon, the strip shows the live dot. */
  icon?: LucideIcon;
  isWarning?: boolean;
  isBusy?: boolean;
  pendingCount?: number;
  /** Replaces the chevron with a word that says what a press does. */
  hint?: string;
}

interface StatusStripProps extends StripContent {
  onPress(): void;
  action?: { label: string; onPress(): void };
}

/**
 * One line for a screen's header. Its height is the same in every state, so the controls below it
 * never move, and its touch target extends into the header's gaps.
 */
export function StatusStrip({
  message,
  icon,
  isWarning = false,
  isBusy = false,
  pendingCount = 0,
  hint,
  onPress,
  action,
}: StatusStripProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isShort = useIsShortScreen();
  const isWide = useContentWidth() >= WIDE_CONTENT_WIDTH;
  const pendingLabel = `${formatCount(pendingCount, 'entry', 'entries')} waiting to be sent`;

  function renderIndicator(): ReactNode {
    if (pendingCount > 0 && !isWide) return <StripLabel>{String(pendingCount)}</StripLabel>;
    if (isBusy) return <ActivityIndicator aria-hidden color={colors.text} style={styles.spinner} />;
    return icon ? <Icon icon={icon} size={16} /> : <StatusDot isLive />;
  }

  return (
    <View style={[styles.strip, isShort ? styles.shortStrip : styles.tallStrip]}>
      <View style={[styles.pill, isShort && styles.shortPill, isWarning && styles.warning]} />
      <Touchable
        label={pendingCount > 0 ? `${message}, ${pendingLabel}` : message}
        onPress={onPress}
        style={[styles.main, !action && styles.trailingPadding]}
      >
        <View style={[styles.indicator, pendingCount > 0 && !isWide && styles.badge]}>
          {renderIndicator()}
        </View>
        <Text
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          aria-live="polite"
          style={styles.message}
        >
          {message}
        </Text>
        {pendingCount > 0 && isWide && (
          <View style={styles.badge}>
            <Text variant="tiny" maxFontSizeMultiplier={1}>{`${pendingCount} waiting`}</Text>
          </View>
        )}
        {hint !== undefined && <StripLabel>{hint}</StripLabel>}
        {hint === undefined && !action && <Icon icon={ChevronRight} color="textMuted" size={16} />}
      </Touchable>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <StripLabel>{action.label}</StripLabel>
        </Touchable>
      )}
    </View>
  );
}

function StripLabel({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" weight="bold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', height: MIN_TOUCH_SIZE },
  shortStrip: { marginVertical: -SPACING.md },
  tallStrip: { marginVertical: -SPACING.sm },
  pill: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: 0,
    right: 0,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  shortPill: { top: SPACING.sm, bottom: SPACING.sm },
  warning: { backgroundColor: colors.warningSurface },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: SPACING.sm },
  trailingPadding: { paddingRight: 10 },
  indicator: { minWidth: 18, alignItems: 'center' },
  spinner: { width: 18, height: 18, transform: [{ scale: 0.75 }] },
  badge: {
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADII.full,
    backgroundColor: colors.surface,
  },
  message: { flex: 1 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingLeft: 6,
    paddingRight: 10,
  },
}));
