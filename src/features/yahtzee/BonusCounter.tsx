import type { ReactNode } from 'react';

import { CounterCard } from '../../components/scoreSheets/CounterCard';
import {
  MAX_YAHTZEE_BONUS_COUNT,
  YAHTZEE_BONUS_POINTS,
  YAHTZEE_FIXED_POINTS,
} from '../../scoring/games/yahtzee/boxes';
import type { YahtzeeSheet } from '../../scoring/games/yahtzee/sheet';
import { formatCount, formatNumber } from '../../ui/format';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

const TITLE = 'Yahtzee bonus';
const READ_ONLY_VALUE_STYLE = { paddingVertical: SPACING.sm, paddingRight: SPACING.sm };

interface BonusCounterProps {
  sheet: YahtzeeSheet;
  isOnSurface?: boolean;
  /** Null when the game is read-only. */
  onChange: ((count: number) => void) | null;
}

function describeBonus(isEnabled: boolean, points: number): string {
  if (!isEnabled) return `Needs ${YAHTZEE_FIXED_POINTS.yahtzee} in Yahtzee`;
  return points > 0 ? `+${formatNumber(points)} so far` : `+${YAHTZEE_BONUS_POINTS} for each extra`;
}

export function BonusCounter({ sheet, isOnSurface, onChange }: BonusCounterProps): ReactNode {
  const { bonusCount: count, yahtzeeBonus: points, isBonusEnabled: isEnabled } = sheet;
  if (!onChange) {
    return (
      <CounterCard title={TITLE} caption={formatCount(isEnabled ? count : 0, 'extra Yahtzee')}>
        <Text variant="heading" style={READ_ONLY_VALUE_STYLE}>
          {formatNumber(points)}
        </Text>
      </CounterCard>
    );
  }
  return (
    <CounterCard title={TITLE} caption={describeBonus(isEnabled, points)} isOnSurface={isOnSurface}>
      {/* A count that no longer scores can still be lowered. */}
      <Stepper
        label={TITLE}
        value={count}
        min={0}
        max={isEnabled ? MAX_YAHTZEE_BONUS_COUNT : count}
        onChange={onChange}
      />
    </CounterCard>
  );
}
