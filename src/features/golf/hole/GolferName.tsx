import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../../components/players/Avatar';
import type { GolfScore } from '../../../scoring/types';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import type { ScoreFields } from './useHoleEditor';

/** One golfer on one hole. */
export interface GolferProps extends GolfScore {
  name: string;
  color: string;
  par: number;
  /** The round's score to par, once the golfer has played a hole. */
  roundScore: string | undefined;
  onChangeScore(seat: number, fields: ScoreFields): void;
}

interface GolferNameProps extends Pick<GolferProps, 'name' | 'color' | 'roundScore'> {
  detail: string;
  isDetailEmphasized?: boolean;
}

/** Always two lines, so that a new score does not change the height of its row. */
export function GolferName(props: GolferNameProps): ReactNode {
  const { name, color, roundScore, detail, isDetailEmphasized = false } = props;
  return (
    <Row fill>
      <Avatar name={name} color={color} />
      <Column fill>
        <Row gap="sm">
          <Text variant="label" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          {roundScore !== undefined && (
            <Text weight="semibold" color="textMuted" maxFontSizeMultiplier={1.5}>
              {roundScore}
            </Text>
          )}
        </Row>
        <Text
          variant="caption"
          weight={isDetailEmphasized ? 'semibold' : 'regular'}
          color={isDetailEmphasized ? 'accent' : 'textMuted'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
        >
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
