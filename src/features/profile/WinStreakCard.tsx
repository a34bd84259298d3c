import Crown from 'lucide-react-native/icons/crown';
import Flame from 'lucide-react-native/icons/flame';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { WinStreaks } from '../../scoring/statistics/winRecord';
import { formatCount, NO_VALUE } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { GOLD, RADII } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';
import { Figure } from './Figure';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.2;

export function WinStreakCard({ streaks }: { streaks: WinStreaks | null }): ReactNode {
  const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  const Stack = isStacked ? Column : Row;
  return (
    <Card gap="sm">
      <Stack gap="sm">
        <Streak fill={!isStacked} icon={Flame} label="current streak" winCount={streaks?.current} />
        <Streak fill={!isStacked} icon={Crown} label="longest streak" winCount={streaks?.longest} />
      </Stack>
      {!streaks && (
        <Text variant="caption" color="textMuted">
          Win against someone to start a streak.
        </Text>
      )}
    </Card>
  );
}

interface StreakProps {
  fill: boolean;
  icon: LucideIcon;
  label: string;
  winCount: number | undefined;
}

function Streak({ fill, icon, label, winCount }: StreakProps): ReactNode {
  const styles = useStyles();
  const hasWins = Boolean(winCount);
  return (
    <Row fill={fill}>
      <View style={[styles.badge, hasWins && styles.goldBadge]}>
        <Icon icon={icon} size={20} color={hasWins ? 'ink' : 'textMuted'} />
      </View>
      <Figure
        variant="heading"
        value={winCount === undefined ? NO_VALUE : formatCount(winCount, 'win')}
        label={label}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.surfaceMuted,
  },
  goldBadge: { backgroundColor: GOLD },
}));
