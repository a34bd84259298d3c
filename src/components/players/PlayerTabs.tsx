import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Row, useContentWidth, useIsShortScreen } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';
import { Touchable } from '../../ui/Touchable';

const MAX_TABS_PER_ROW = 4;

export interface PlayerTab {
  seat: number;
  name: string;
  color: string;
  valueText: string;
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
          onSelect={onSelect}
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
  const styles = useStyles();
  const textColor = isSelected ? 'ink' : 'text';
  return (
    <Touchable
      role="tab"
      label={`${name}, ${valueText}`}
      isSelected={isSelected}
      onPress={() => props.onSelect(seat)}
      style={[
        styles.tab,
        isCompact && styles.compact,
        isOnSurface && styles.onSurface,
        isSelected && { backgroundColor: color },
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
      <Text
        variant={isCompact ? 'label' : 'heading'}
        weight="bold"
        color={textColor}
        fitWidth={width - SPACING.sm}
      >
        {valueText}
      </Text>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: 6 },
  tab: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  compact: { paddingVertical: SPACING.xs },
  onSurface: { backgroundColor: colors.surfaceMuted },
  nameRow: { maxWidth: '100%', paddingHorizontal: 6 },
  name: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: RADII.full },
}));
