import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { hasFairway } from '../../../scoring/games/golf/course';
import { Button } from '../../../ui/Button';
import { formatCount } from '../../../ui/format';
import { ListCard } from '../../../ui/ListCard';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import { getScoreName } from '../describeRound';
import { ScoreMark } from '../ScoreMark';
import { GolferName, type GolferProps } from './GolferName';

const FAIRWAY_TEXTS = { left: 'missed left', hit: 'fairway hit', right: 'missed right', none: '' };

function describeHole({ strokes, putts, fairway, par }: GolferProps): string {
  const parts = [
    strokes === null ? 'No score yet' : getScoreName(strokes, par),
    putts !== null && formatCount(putts, 'putt'),
    hasFairway(par) && FAIRWAY_TEXTS[fairway],
  ];
  return parts.filter(Boolean).join(' · ');
}

interface GolferRowProps extends GolferProps {
  onSelect(hole: number, seat: number): void;
}

export const GolferRow = memo(function GolferRow(props: GolferRowProps): ReactNode {
  const { hole, seat, name, color, roundScore, strokes, par, onSelect, onChangeScore } = props;
  const detail = describeHole(props);
  const strokesText = strokes !== null && formatCount(strokes, 'stroke');
  const selectGolfer = useLatestCallback(() => onSelect(hole, seat));
  const scorePar = useLatestCallback(() => onChangeScore(seat, { strokes: par }));
  return (
    <ListCard
      label={[name, strokesText, detail].filter(Boolean).join(', ')}
      onPress={selectGolfer}
      action={
        strokes === null && (
          <View style={styles.action}>
            <Button
              label="Par"
              accessibleLabel={`Par for ${name}`}
              variant="secondary"
              size="small"
              onPress={scorePar}
            />
          </View>
        )
      }
    >
      <GolferName name={name} color={color} roundScore={roundScore} detail={detail} />
      {strokes !== null && (
        <View style={styles.mark}>
          <ScoreMark strokes={strokes} par={par} size={MIN_TOUCH_SIZE - SPACING.sm} />
        </View>
      )}
    </ListCard>
  );
});

const styles = StyleSheet.create({
  action: { minWidth: 64, marginRight: SPACING.sm },
  mark: { marginRight: SPACING.sm },
});
