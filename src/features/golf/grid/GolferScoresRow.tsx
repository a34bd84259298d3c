import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../../components/players/Avatar';
import { formatToPar, type PlayedHole } from '../../../scoring/games/golf/holeResult';
import { summarizeHoles } from '../../../scoring/games/golf/summarizeHoles';
import type { GamePlayer } from '../../../scoring/types';
import { NO_VALUE } from '../../../ui/format';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/ThemeProvider';
import { Touchable } from '../../../ui/Touchable';
import { ScoreMark } from '../ScoreMark';

const MAX_MARK_SIZE = 26;
const MARK_WIDTH_FRACTION = 0.86;
const ROW_HEIGHT = 46;

export interface ColumnWidths {
  name: number;
  hole: number;
  sum: number;
}

interface GolferScoresRowProps {
  player: GamePlayer;
  holes: number[];
  /** The elements of `holes` that have strokes. */
  playedHoles: (PlayedHole & { hole: number })[];
  sumLabel: string;
  widths: ColumnWidths;
  onPressCell: ((hole: number, seat: number) => void) | undefined;
}

function describeScore(strokes: number | null, toPar: number | null): string {
  return toPar === null ? 'no score' : `${strokes}, ${formatToPar(toPar)}`;
}

export function GolferScoresRow(props: GolferScoresRowProps): ReactNode {
  const { player, holes, playedHoles, sumLabel, widths, onPressCell } = props;
  const { seat, displayName: name, color } = player;
  const styles = useStyles();
  const { total, toPar } = summarizeHoles(playedHoles);
  const markSize = Math.min(MAX_MARK_SIZE, Math.round(widths.hole * MARK_WIDTH_FRACTION));
  const cellStyle = [styles.cell, { width: widths.hole }];

  function renderHoleCell(hole: number): ReactNode {
    const played = playedHoles.find((candidate) => candidate.hole === hole);
    const holeToPar = played ? played.strokes - played.par : null;
    const label = `${name}, hole ${hole}, ${describeScore(played?.strokes ?? null, holeToPar)}`;
    const content = played ? (
      <>
        <ScoreMark strokes={played.strokes} par={played.par} size={markSize} />
        <ToParText toPar={holeToPar} />
      </>
    ) : (
      <View style={styles.emptyMark} />
    );
    return onPressCell ? (
      <Touchable key={hole} label={label} onPress={() => onPressCell(hole, seat)} style={cellStyle}>
        {content}
      </Touchable>
    ) : (
      <View key={hole} accessible role="img" aria-label={label} style={cellStyle}>
        {content}
      </View>
    );
  }

  return (
    <View style={[styles.row, seat > 0 && styles.divider]}>
      <View style={[styles.cell, styles.nameCell, { width: widths.name }]}>
        <Avatar name={name} color={color} size={markSize - 2} />
        <Text variant="tiny" numberOfLines={1} allowFontScaling={false} style={styles.name}>
          {name}
        </Text>
      </View>
      {holes.map(renderHoleCell)}
      <View
        accessible
        role="img"
        aria-label={`${name}, ${sumLabel}, ${describeScore(total, toPar)}`}
        style={[styles.cell, { width: widths.sum }]}
      >
        <Text
          variant="label"
          weight="bold"
          color={total === null ? 'textMuted' : 'text'}
          allowFontScaling={false}
          fitWidth={widths.sum}
          style={{ lineHeight: markSize }}
        >
          {total ?? NO_VALUE}
        </Text>
        <ToParText toPar={toPar} />
      </View>
    </View>
  );
}

function ToParText({ toPar }: { toPar: number | null }): ReactNode {
  if (toPar === null) return null;
  return (
    <Text variant="tiny" color="textMuted" allowFontScaling={false}>
      {formatToPar(toPar)}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  divider: { borderTopWidth: 1, borderColor: colors.border },
  cell: { height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 1 },
  nameCell: { paddingHorizontal: 3 },
  name: { maxWidth: '100%' },
  emptyMark: { width: 3, height: 3, borderRadius: 2, backgroundColor: colors.textMuted },
}));
