import type { ReactNode } from 'react';

import { PHASE10_CARD_POINTS } from '../../../scoring/games/phase10/cards';
import { Card, CARD_PADDING, useContentWidth } from '../../../ui/layout';
import { Section } from '../../../ui/Section';
import { PhaseGuide } from '../../phase10/PhaseGuide';
import { ExampleCard } from '../blocks/Examples';
import { PointsTable, type PointsRow } from '../blocks/PointsTable';
import { Steps } from '../blocks/Steps';
import { Terms } from '../blocks/Terms';
import type { Guide } from './guide';

const { low, high, skip, wild } = PHASE10_CARD_POINTS;

const CARD_ROWS: PointsRow[] = [
  { label: 'Numbers 1 to 9', example: <ExampleCard face={7} color="red" />, points: low },
  { label: 'Numbers 10 to 12', example: <ExampleCard face={11} color="green" />, points: high },
  {
    label: 'Skip',
    note: 'Discard it to make a player miss a turn',
    example: <ExampleCard face="skip" />,
    points: skip,
  },
  {
    label: 'Wild',
    note: 'Stands for any number or color',
    example: <ExampleCard face="wild" />,
    points: wild,
  },
];

function Phase10Rules(): ReactNode {
  const width = useContentWidth() - 2 * CARD_PADDING;
  return (
    <>
      <Steps
        title="Each round"
        steps={[
          'Deal ten cards each. On your turn, draw one card and end by discarding one.',
          'Lay down your whole phase at once. After that you may add cards to anyone’s phase.',
          'The round ends when a player runs out of cards. The others score what they still hold.',
          'Everyone who laid down their phase moves on. The rest try theirs again.',
        ]}
      />
      <PointsTable
        title="Cards left in hand"
        detail="Fewer points are better"
        examplePosition="leading"
        rows={CARD_ROWS}
      />
      <Terms
        title="Good to know"
        terms={{
          Set: 'Cards with the same number, in any colors.',
          Run: 'Numbers in a row, in any colors.',
          Winning:
            'The first to complete phase 10 wins. If several do it in the same round, the lowest total among them wins.',
        }}
      />
      <Section title="The ten phases">
        <Card>
          <PhaseGuide width={width} />
        </Card>
      </Section>
    </>
  );
}

export const phase10Guide: Guide = {
  summary: 'Sets, runs and all ten phases',
  goal: 'Be first through all ten phases.',
  equipment: 'Played with a Phase 10 deck',
  Content: Phase10Rules,
};
