import type { ReactNode } from 'react';

import {
  UPPER_BONUS_POINTS,
  UPPER_BONUS_THRESHOLD,
  YAHTZEE_BONUS_POINTS,
  YAHTZEE_BOXES,
  YAHTZEE_FIXED_POINTS,
} from '../../../scoring/games/yahtzee/boxes';
import { YAHTZEE_BOX_NAMES, type YahtzeeBoxName } from '../../../scoring/types';
import { ExampleDice } from '../blocks/Examples';
import { PointsTable, type PointsRow } from '../blocks/PointsTable';
import { Steps } from '../blocks/Steps';
import { Terms } from '../blocks/Terms';
import type { Guide } from './guide';

const { fullHouse, smallStraight, largeStraight, yahtzee } = YAHTZEE_FIXED_POINTS;
const SUM_OF_DICE = 'Sum';

function createBoxRow(
  box: YahtzeeBoxName,
  points: PointsRow['points'],
  note: string,
  values: number[],
  otherValues?: number[],
): PointsRow {
  const example = <ExampleDice values={values} otherValues={otherValues} />;
  return { label: YAHTZEE_BOXES[box].label, note, example, points };
}

const UPPER_ROWS: PointsRow[] = [
  {
    label: 'Ones to Sixes',
    note: 'Add only the dice that match the box. This roll in Fours:',
    example: <ExampleDice values={[4, 4, 4]} otherValues={[2, 6]} />,
    points: 12,
  },
  {
    label: 'Upper bonus',
    note: `For ${UPPER_BONUS_THRESHOLD} or more in these boxes. Three of each number gets you there.`,
    points: `+${UPPER_BONUS_POINTS}`,
  },
];

const LOWER_ROWS = [
  createBoxRow('threeOfAKind', SUM_OF_DICE, 'At least three the same', [5, 5, 5], [2, 3]),
  createBoxRow('fourOfAKind', SUM_OF_DICE, 'At least four the same', [2, 2, 2, 2], [6]),
  createBoxRow('fullHouse', fullHouse, 'Three of one number, two of another', [3, 3, 3, 6, 6]),
  createBoxRow('smallStraight', smallStraight, 'Four in a row', [1, 2, 3, 4], [6]),
  createBoxRow('largeStraight', largeStraight, 'Five in a row', [2, 3, 4, 5, 6]),
  createBoxRow('yahtzee', yahtzee, 'All five the same', [6, 6, 6, 6, 6]),
  createBoxRow('chance', SUM_OF_DICE, 'Any roll', [1, 3, 4, 6, 6]),
];

function YahtzeeRules(): ReactNode {
  return (
    <>
      <Steps
        title="Your turn"
        steps={[
          'Roll five dice. Reroll any of them up to two more times.',
          'Score the roll in one empty box. If it doesn’t fit that box, write 0.',
          'When every box is full, the highest total wins.',
        ]}
      />
      <PointsTable title="Upper section" rows={UPPER_ROWS} />
      <PointsTable title="Lower section" detail="Sum means all five dice" rows={LOWER_ROWS} />
      <Terms
        title="Rolling another Yahtzee"
        terms={{
          'Yahtzee bonus': `Each extra Yahtzee adds ${YAHTZEE_BONUS_POINTS} if your Yahtzee box holds ${yahtzee}. A 0 there means no bonus.`,
          'You still fill a box':
            'Bonus or not, once your Yahtzee box is filled the roll goes in another box by the Joker rule.',
        }}
      />
      <Steps
        title="The Joker rule"
        steps={[
          'Use the upper box that matches the dice, if it is empty.',
          `Otherwise use any empty lower box. The roll counts as a full house (${fullHouse}), a small straight (${smallStraight}), a large straight (${largeStraight}), or the sum of the dice in the others.`,
          'If the lower section is full too, write 0 in an empty upper box.',
        ]}
      />
    </>
  );
}

export const yahtzeeGuide: Guide = {
  summary: 'Boxes, bonuses and the Joker rule',
  goal: `Fill ${YAHTZEE_BOX_NAMES.length} boxes for the highest total.`,
  equipment: 'Played with five dice',
  Content: YahtzeeRules,
};
