import type { ReactNode } from 'react';

import { DEFAULT_PAR } from '../../../scoring/games/golf/course';
import {
  formatToPar,
  getScoreClass,
  SCORE_CLASS_LABELS,
} from '../../../scoring/games/golf/holeResult';
import { createRange } from '../../../scoring/numbers';
import { ScoreMark } from '../../golf/ScoreMark';
import { PointsTable } from '../blocks/PointsTable';
import { Steps } from '../blocks/Steps';
import { Terms } from '../blocks/Terms';
import type { Guide } from './guide';

const SCORE_ROWS = createRange(-2, 2).map((toPar) => ({
  label: SCORE_CLASS_LABELS[getScoreClass(toPar)],
  example: <ScoreMark strokes={DEFAULT_PAR + toPar} par={DEFAULT_PAR} size={32} />,
  points: formatToPar(toPar),
}));

function GolfRules(): ReactNode {
  return (
    <>
      <Steps
        title="Each hole"
        steps={[
          'Tee off, then play the ball as it lies until it is in the hole.',
          'Count every stroke, including putts and penalties.',
          'Compare with par, the strokes an expert needs. E means even with par.',
        ]}
      />
      <PointsTable
        title="Reading the card"
        detail={`On a par ${DEFAULT_PAR}`}
        examplePosition="leading"
        rows={SCORE_ROWS}
      />
      <PointsTable
        title="Common penalties"
        detail="Strokes"
        rows={[
          { label: 'Lost or out of bounds', note: 'Play again from the same spot', points: '+1' },
          { label: 'Water or penalty area', note: 'To drop a ball outside it', points: '+1' },
          {
            label: 'Unplayable ball',
            note: 'Drop within two club-lengths, no nearer the hole',
            points: '+1',
          },
        ]}
      />
      <Terms
        title="What the stats mean"
        terms={{
          Putts: 'Strokes played on the green. They are optional, and a chip-in is 0.',
          Fairway: 'Where the tee shot ends on a par 4 or longer: left, hit or right.',
          'Green in regulation':
            'On the green with two strokes left for par: in 1 on a par 3, 2 on a par 4, 3 on a par 5. It is marked for you once you enter putts.',
          Scrambling: 'Missing the green in regulation and still making par or better.',
          'Leaving early':
            'Unplayed holes aren’t counted. In the final standings, more holes played ranks first.',
        }}
      />
    </>
  );
}

export const golfGuide: Guide = {
  summary: 'Par, birdies, fairways and greens',
  goal: 'Play the course in the fewest strokes.',
  equipment: 'Stroke play over 9 or 18 holes',
  Content: GolfRules,
};
