import type { ReactNode } from 'react';

import {
  MAX_QWIXX_PENALTY_COUNT,
  QWIXX_LOCKED_COLORS_TO_END,
  QWIXX_MARKS_TO_LOCK,
  QWIXX_PENALTY_POINTS,
} from '../../../scoring/games/qwixx/rows';
import { QwixxPoints, QwixxRows } from '../blocks/QwixxTables';
import { Steps } from '../blocks/Steps';
import { Terms } from '../blocks/Terms';
import type { Guide } from './guide';

function QwixxRules(): ReactNode {
  return (
    <>
      <Steps
        title="Your turn"
        steps={[
          'Roll all the dice. Everyone may mark the sum of the two white dice in any row.',
          'Then you alone may add one white die to one colored die, and mark that sum in its color.',
          `If you marked nothing on your own turn, take a penalty. Each costs ${QWIXX_PENALTY_POINTS} points.`,
        ]}
      />
      <QwixxRows />
      <QwixxPoints />
      <Terms
        title="Locks and the end"
        terms={{
          'Locking a row': `A row’s last number needs ${QWIXX_MARKS_TO_LOCK} marks before it. Marking it locks the row, and the lock counts as one more mark.`,
          'A locked color':
            'It closes for everyone and its die leaves the game. Others may still lock it on that same white roll.',
          'Game over': `Play stops when ${QWIXX_LOCKED_COLORS_TO_END} colors are locked or someone has ${MAX_QWIXX_PENALTY_COUNT} penalties. Add your rows and subtract penalties. The highest total wins.`,
        }}
      />
    </>
  );
}

export const qwixxGuide: Guide = {
  summary: 'Rows, locks and penalties',
  goal: 'Mark as many numbers as you can.',
  equipment: 'Two white dice and four colored dice',
  Content: QwixxRules,
};
