import Crown from 'lucide-react-native/icons/crown';
import Flame from 'lucide-react-native/icons/flame';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { WinStreaks } from '../../scoring/statistics/winRecord';
import { formatCount, NO_VALUE } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Card, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { GOLD, RADII } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';
import { Figure } from './Figure';

export function WinStreakCard({ streaks }: { streaks: WinStreaks | null }): ReactNode {
  return (
    <Card gap="sm">
      <Row>
        <Streak icon={Flame} label="current streak" winCount={streaks?.current} />
        <Streak icon={Crown} label="longest streak" winCount={streaks?.longest} />
      </Row>
      {!streaks && (
        <Text variant="caption" color="textMuted">
          Win against someone to start a streak.
        </Text>
      )}
    </Card>
  );
}

interface StreakProps {
  icon: LucideIcon;
  label: string;
  winCount: number | undefined;
}

function Streak({ icon, label, winCount }: StreakProps): ReactNode {
  const styles = useStyles();
  const hasWins = Boolean(winCount);
  return (
    <Row fill>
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
