import type { ReactNode } from 'react';

import { Medal } from '../../../components/standings/Medal';
import { rankTotals } from '../../../scoring/standings';
import { formatOrdinal } from '../../../ui/format';
import { PointsTable } from '../blocks/PointsTable';
import { Steps } from '../blocks/Steps';
import { Terms } from '../blocks/Terms';
import type { Guide } from './guide';

const EXAMPLE_NAMES = ['Mia', 'Ravi', 'Jonas'];
const EXAMPLE_TOTALS = [84, 84, 61];

const TIE_ROWS = rankTotals(EXAMPLE_TOTALS, 'high').map(({ seat, total, rank }) => ({
  label: `${EXAMPLE_NAMES[seat]} is ${formatOrdinal(rank ?? 0)}`,
  example: <Medal rank={rank} />,
  points: total,
}));

function CustomRules(): ReactNode {
  return (
    <>
      <Steps
        title="How to keep score"
        steps={[
          'Name the game, and choose whether the highest or the lowest total wins.',
          'After each round, tap Add round and enter everyone’s points. Negative scores are fine.',
          'Tap any score to fix it. Totals and medals update by themselves.',
        ]}
      />
      <Terms
        title="Ending the game"
        terms={{
          'Highest wins': 'Once someone reaches the target, the highest total wins.',
          'Lowest wins': 'Once someone reaches the target, the lowest total wins, as in Hearts.',
          'No target': 'Play as long as you like, then choose End game from the menu.',
        }}
      />
      <PointsTable
        title="Ties share a place"
        detail="For example"
        examplePosition="leading"
        rows={TIE_ROWS}
      />
    </>
  );
}

export const customGuide: Guide = {
  summary: 'Rounds, targets and ties',
  goal: 'Your game, your rules. We do the adding.',
  equipment: 'Any card or board game',
  Content: CustomRules,
};
