import type { ReactNode } from 'react';

import {
  DEFAULT_FARKLE_TARGET,
  FARKLE_COMBINATIONS,
  FARKLE_ENTRY_THRESHOLDS,
} from '../../../scoring/games/farkle/constants';
import { formatNumber } from '../../../ui/format';
import { ExampleDice } from '../blocks/Examples';
import { PointsTable } from '../blocks/PointsTable';
import { Steps } from '../blocks/Steps';
import { Terms } from '../blocks/Terms';
import type { Guide } from './guide';

/** Up to this many dice fit beside their label on a small phone. */
const MAX_INLINE_DIE_COUNT = 3;

const ROWS = FARKLE_COMBINATIONS.map((combination) => ({
  ...combination,
  example: <ExampleDice values={combination.dice} minDieCount={MAX_INLINE_DIE_COUNT} />,
}));
const SHORT_ROWS = ROWS.filter(({ dice }) => dice.length <= MAX_INLINE_DIE_COUNT);
const LONG_ROWS = ROWS.filter(({ dice }) => dice.length > MAX_INLINE_DIE_COUNT);
const THRESHOLDS = FARKLE_ENTRY_THRESHOLDS.map(formatNumber).join(' or ');

function FarkleRules(): ReactNode {
  return (
    <>
      <Steps
        title="Your turn"
        steps={[
          'Roll six dice and set aside at least one that scores.',
          'Bank your points, or roll the remaining dice for more.',
          'A roll with nothing that scores is a Farkle. You lose this turn’s points and play moves on.',
        ]}
      />
      <PointsTable
        title="What scores"
        detail="In a single roll"
        examplePosition="leading"
        rows={SHORT_ROWS}
      />
      <PointsTable title="Big rolls" rows={LONG_ROWS} />
      <Terms
        title="Good to know"
        terms={{
          'Getting on the board': `Nothing counts until you bank at least ${THRESHOLDS} in one turn, whichever your table chose. After that, any amount counts.`,
          'Hot dice': 'If all six dice have scored, you may roll all six again and keep adding.',
          'Final round':
            'When someone reaches the target, everyone else gets one last turn. The highest total wins.',
        }}
      />
    </>
  );
}

export const farkleGuide: Guide = {
  summary: 'Scoring dice, banking and the final round',
  goal: `Push your luck to ${formatNumber(DEFAULT_FARKLE_TARGET)} points.`,
  equipment: 'Played with six dice',
  Content: FarkleRules,
};
