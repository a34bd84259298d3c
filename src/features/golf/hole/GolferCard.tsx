import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { hasFairway, MAX_STROKES, MIN_STROKES } from '../../../scoring/games/golf/course';
import { isGreenInRegulation } from '../../../scoring/games/golf/holeResult';
import type { FairwayResult } from '../../../scoring/types';
import { Button } from '../../../ui/Button';
import { formatCount } from '../../../ui/format';
import { Row, useContentWidth, useIsShortScreen } from '../../../ui/layout';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../ui/theme';
import { createThemedStyles } from '../../../ui/ThemeProvider';
import { getScoreName } from '../describeRound';
import { Dial, VISIBLE_VALUE_COUNT } from './Dial';
import { FairwayButtons } from './FairwayButtons';
import { Field, FIELD_LABEL_WIDTH } from './Field';
import { GolferName, type GolferProps } from './GolferName';
import { GreenControl } from './GreenControl';
import { SwipeArea } from './holeSwipe';
import type { ScoreFields, HoleSelection } from './useHoleEditor';

const BORDER_WIDTH = 2;
const MAX_FONT_SCALE_FOR_INLINE_LABELS = 1.1;

/** The controls for the selected golfer. Its height does not depend on the score or the par. */
export const GolferCard = memo(function GolferCard(
  props: GolferProps & { selection: HoleSelection },
): ReactNode {
  const { seat, name, color, roundScore, par, selection, onChangeScore } = props;
  const { strokes, putts, fairway, girOverride } = props;
  const styles = useStyles();
  const updateScore = useLatestCallback((fields: ScoreFields) => onChangeScore(seat, fields));
  const setFairway = useLatestCallback((value: FairwayResult) => updateScore({ fairway: value }));
  const gapStyle = { gap: useIsShortScreen() ? 6 : SPACING.sm };
  const innerWidth = useContentWidth() - 2 * SPACING.md;
  const hasLargeText = useWindowDimensions().fontScale > MAX_FONT_SCALE_FOR_INLINE_LABELS;
  const isDialStacked =
    hasLargeText || innerWidth - FIELD_LABEL_WIDTH < VISIBLE_VALUE_COUNT * MIN_TOUCH_SIZE;
  const dialWidth = isDialStacked ? innerWidth : innerWidth - FIELD_LABEL_WIDTH;
  const hasEntry = strokes !== null || (fairway !== 'none' && hasFairway(par));
  const detail =
    strokes === null
      ? 'No score yet'
      : `${getScoreName(strokes, par)} · ${formatCount(strokes, 'stroke')}`;

  return (
    <View role="group" aria-label={`${name}’s score`} style={[styles.card, gapStyle]}>
      <SwipeArea>
        <Row style={styles.header}>
          <GolferName
            name={name}
            color={color}
            roundScore={roundScore}
            detail={detail}
            isDetailEmphasized={strokes !== null}
          />
          {hasEntry && (
            <Button
              label="Clear"
              accessibleLabel={`Clear ${name}’s score`}
              variant="plain"
              size="small"
              onPress={() => updateScore({ strokes: null, fairway: 'none' })}
            />
          )}
        </Row>
      </SwipeArea>
      <Field label="Strokes" isStacked={isDialStacked}>
        <Dial
          unit="stroke"
          min={MIN_STROKES}
          max={MAX_STROKES}
          initialFirstValue={par - 1}
          value={strokes}
          width={dialWidth}
          resetKey={selection}
          onSelect={(value) => updateScore({ strokes: value })}
        />
      </Field>
      <Field label="Putts" isStacked={isDialStacked}>
        <Dial
          unit="putt"
          min={0}
          max={strokes === null ? VISIBLE_VALUE_COUNT - 1 : strokes + 1}
          firstUnavailableValue={strokes === null ? 0 : strokes + 1}
          initialFirstValue={0}
          value={putts}
          width={dialWidth}
          resetKey={selection}
          onSelect={(value) => updateScore({ putts: value })}
          onDeselect={() => updateScore({ putts: null })}
        />
      </Field>
      <SwipeArea style={gapStyle}>
        <Field label="Fairway" isStacked={hasLargeText}>
          <FairwayButtons
            value={fairway}
            isAvailable={hasFairway(par)}
            hasIcons={!isDialStacked}
            onChange={setFairway}
          />
        </Field>
        <Field label="Green" isStacked={hasLargeText}>
          <GreenControl
            isHit={isGreenInRegulation({ par, strokes, putts, girOverride })}
            isOverridden={girOverride !== null}
            isDisabled={strokes === null}
            onOverride={(value) => updateScore({ girOverride: value })}
          />
        </Field>
      </SwipeArea>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: SPACING.md - BORDER_WIDTH,
    paddingTop: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  header: { minHeight: MIN_TOUCH_SIZE },
}));
