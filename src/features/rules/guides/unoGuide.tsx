import type { ReactNode } from 'react';

import type { CardColor } from '../../../components/art/PlayingCard';
import { getUnoCardPoints, type UnoCard } from '../../../scoring/games/uno/cards';
import { getDefaultSetup } from '../../../scoring/gameSetup';
import { ExampleCard } from '../blocks/Examples';
import { PointsTable, type PointsRow } from '../blocks/PointsTable';
import { Steps } from '../blocks/Steps';
import { Terms } from '../blocks/Terms';
import type { Guide } from './guide';

function createCardRow(card: UnoCard, label: string, note: string, color?: CardColor): PointsRow {
  const example = <ExampleCard face={card} color={color} />;
  return { label, note, example, points: getUnoCardPoints(card) };
}

const CARD_ROWS: PointsRow[] = [
  { ...createCardRow(7, 'Numbers', 'Worth the number on the card', 'red'), points: '0–9' },
  createCardRow('skip', 'Skip', 'The next player misses a turn', 'blue'),
  createCardRow('reverse', 'Reverse', 'Play changes direction', 'green'),
  createCardRow('drawTwo', 'Draw Two', 'The next player draws two and misses a turn', 'yellow'),
  createCardRow('wild', 'Wild', 'You choose the color'),
  createCardRow(
    'wildDrawFour',
    'Wild Draw Four',
    'You choose the color. The next player draws four and misses a turn.',
  ),
];

function UnoRules(): ReactNode {
  return (
    <>
      <Steps
        title="Each round"
        steps={[
          'Deal seven cards each and turn one face up.',
          'Match the top card by color, number or symbol, or play a wild. Otherwise draw one, and play it if it fits.',
          'The first player out of cards wins the round and scores every card left in the other hands.',
        ]}
      />
      <PointsTable title="Cards and points" examplePosition="leading" rows={CARD_ROWS} />
      <Terms
        title="Good to know"
        terms={{
          'Calling UNO':
            'Say “UNO” when you go down to one card. If you’re caught before the next turn starts, draw two.',
          'Playing a Wild Draw Four': 'Allowed only when you hold no card of the current color.',
          'Going out on a draw card':
            'The next player still draws, and those cards count toward your score.',
        }}
      />
    </>
  );
}

export const unoGuide: Guide = {
  summary: 'Action cards and what a hand is worth',
  goal: `Empty your hand. First to ${getDefaultSetup('uno').target} wins.`,
  equipment: 'Played with an UNO deck',
  Content: UnoRules,
};
