import Crown from 'lucide-react-native/icons/crown';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Row, useContentWidth, useIsShortScreen } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { GOLD, INK, MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';
import { Touchable } from '../../ui/Touchable';

const MAX_TABS_PER_ROW = 4;
const BORDER_WIDTH = 2;
const NOTE_WIDTH = 22;

interface PlayerTab {
  seat: number;
  name: string;
  color: string;
  valueText: string;
  /** A short annotation after the value, such as "+12". */
  note?: string;
  isLeading?: boolean;
  hasTurn?: boolean;
}

interface PlayerTabsProps {
  tabs: PlayerTab[];
  selectedSeat: number | null;
  /** True inside a sheet or card, whose background is already the surface color. */
  isOnSurface?: boolean;
  onSelect(seat: number): void;
}

/** Shows every player at once, in one or two rows. */
export function PlayerTabs({
  tabs,
  selectedSeat,
  isOnSurface = false,
  onSelect,
}: PlayerTabsProps): ReactNode {
  const styles = useStyles();
  const selectSeat = useLatestCallback(onSelect);
  const rowCount = Math.ceil(tabs.length / MAX_TABS_PER_ROW);
  const columnCount = Math.ceil(tabs.length / rowCount);
  const width = Math.floor((useContentWidth() - SPACING.sm * (columnCount - 1)) / columnCount);
  const isCompact = useIsShortScreen() || rowCount > 1;
  return (
    <View role="tablist" style={styles.list}>
      {tabs.map((tab) => (
        <Tab
          key={tab.seat}
          {...tab}
          width={width}
          isCompact={isCompact}
          isOnSurface={isOnSurface}
          isSelected={tab.seat === selectedSeat}
          onSelect={selectSeat}
        />
      ))}
    </View>
  );
}

interface TabProps extends PlayerTab, Pick<PlayerTabsProps, 'isOnSurface' | 'onSelect'> {
  width: number;
  isCompact: boolean;
  isSelected: boolean;
}

const Tab = memo(function Tab(props: TabProps): ReactNode {
  const { seat, name, color, valueText, width, isCompact, isOnSurface, isSelected } = props;
  const { note, isLeading, hasTurn } = props;
  const styles = useStyles();
  const textColor = isSelected ? 'ink' : 'text';
  return (
    <Touchable
      role="tab"
      label={[name, valueText, isLeading && 'leading', hasTurn && 'to play']
        .filter(Boolean)
        .join(', ')}
      isSelected={isSelected}
      onPress={() => props.onSelect(seat)}
      style={[
        styles.tab,
        isCompact && styles.compact,
        isOnSurface && styles.onSurface,
        isSelected && { backgroundColor: color },
        hasTurn && { borderColor: color },
        { width },
      ]}
    >
      <Row gap="xs" style={styles.nameRow}>
        {!isSelected && <View style={[styles.dot, { backgroundColor: color }]} />}
        <Text
          variant="caption"
          weight="semibold"
          color={textColor}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.name}
        >
          {name}
        </Text>
      </Row>
      <View style={styles.valueRow}>
        <Text
          variant={isCompact ? 'label' : 'heading'}
          weight="bold"
          color={textColor}
          fitWidth={width - SPACING.sm - (note === undefined ? 0 : NOTE_WIDTH)}
        >
          {valueText}
        </Text>
        {note !== undefined && (
          <Text variant="tiny" color={isSelected ? 'ink' : 'textMuted'} allowFontScaling={false}>
            {note}
          </Text>
        )}
      </View>
      {isLeading && (
        <View style={styles.crown}>
          <Crown size={11} color={INK} fill={INK} />
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: 6 },
  tab: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  compact: { paddingVertical: SPACING.xs - BORDER_WIDTH },
  onSurface: { backgroundColor: colors.surfaceMuted },
  nameRow: { maxWidth: '100%', paddingHorizontal: SPACING.xs },
  name: { flexShrink: 1 },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  crown: {
    position: 'absolute',
    top: -11,
    right: -7,
    padding: 3,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.background,
    borderRadius: RADII.full,
    backgroundColor: GOLD,
  },
  dot: { width: 8, height: 8, borderRadius: RADII.full },
}));
