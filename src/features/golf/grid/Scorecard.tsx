import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useGame } from '../../../components/GameContext';
import { DEFAULT_PAR, getHoleNumbers, splitIntoNines } from '../../../scoring/games/golf/course';
import { getScoreClass } from '../../../scoring/games/golf/holeResult';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SCORE_CLASS_STYLES } from '../scoreClassStyles';
import { ScoreMark } from '../ScoreMark';
import { NineTable, type NineTableProps } from './NineTable';

const LEGEND_SCORES_TO_PAR = [-2, -1, 1, 2];

export type ScorecardProps = Omit<NineTableProps, 'holes'>;

/** A table for each nine, and the legend of the marks. */
export function Scorecard(props: ScorecardProps): ReactNode {
  const nines = splitIntoNines(getHoleNumbers(useGame().state.game));
  return (
    <Column gap="md">
      {nines.map((holes) => (
        <NineTable key={holes[0]} {...props} holes={holes} />
      ))}
      <Row gap="xs" aria-hidden style={styles.legend}>
        {LEGEND_SCORES_TO_PAR.map((toPar) => (
          <Row key={toPar} gap="xs">
            <ScoreMark strokes={DEFAULT_PAR + toPar} par={DEFAULT_PAR} size={22} />
            <Text variant="tiny" color="textMuted">
              {SCORE_CLASS_STYLES[getScoreClass(toPar)].shortLabel}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  legend: { flexWrap: 'wrap', justifyContent: 'space-around' },
});
