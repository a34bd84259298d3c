import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import type { GameType } from '../../scoring/types';
import { FONT_FAMILIES } from '../../ui/fonts';
import { getSolidAccent, GOLD, INK, WHITE } from '../../ui/theme';
import { GAME_CATALOG } from '../gameCatalog';
import { getPipCenters } from './DieFace';

// Each drawing fills 100×80 units and is meant for its game's solid accent.

interface PieceProps {
  transform: string;
  color: string;
}

function Die({
  transform,
  color,
  value,
  face = WHITE,
}: PieceProps & { value: number; face?: string }): ReactNode {
  return (
    <G transform={`${transform} scale(0.44) translate(-50 -50)`}>
      <Rect width={100} height={100} rx={24} fill={face} />
      {getPipCenters(value).map(({ x, y }) => (
        <Circle key={`${x}/${y}`} cx={x} cy={y} r={9} fill={color} />
      ))}
    </G>
  );
}

function CardDrawing({ transform, color, label }: PieceProps & { label: string }): ReactNode {
  return (
    <G transform={transform}>
      <Rect x={-23} y={-29} width={43} height={62} rx={10} fill={INK} opacity={0.18} />
      <Rect x={-21} y={-30} width={42} height={60} rx={9} fill={WHITE} />
      <SvgText y={8} textAnchor="middle" fontFamily={FONT_FAMILIES.bold} fontSize={23} fill={color}>
        {label}
      </SvgText>
    </G>
  );
}

function Box({ transform, color, isMarked }: PieceProps & { isMarked?: boolean }): ReactNode {
  return (
    <G transform={transform}>
      <Rect x={-16} y={-16} width={32} height={32} rx={10} fill={color} />
      {isMarked && (
        <Path d="M-6 -6L6 6M6 -6L-6 6" stroke={INK} strokeWidth={3} strokeLinecap="round" />
      )}
    </G>
  );
}

const GREEN_COLOR = '#3DB57C';

const FLAG_AND_BALL = (
  <>
    <Ellipse cx={48} cy={66} rx={11} ry={4} fill={INK} />
    <Path d="M48 4L82 17L48 30Z" fill={GOLD} />
    <Path d="M48 4V65" stroke={WHITE} strokeWidth={4} strokeLinecap="round" />
    <Circle cx={74} cy={65} r={5.5} fill={WHITE} />
  </>
);

const DRAWINGS: Record<GameType, ReactNode> = {
  custom: (
    <G strokeWidth={5.5} strokeLinecap="round">
      <Path d="M12 18v44M25 18v44M38 18v44M51 18v44M78 18v44M91 18v44" stroke={WHITE} />
      <Path d="M4 54L60 26" stroke={GOLD} />
    </G>
  ),
  golf: (
    <>
      <Ellipse cx={56} cy={66} rx={42} ry={13} fill={GREEN_COLOR} />
      {FLAG_AND_BALL}
    </>
  ),
  yahtzee: (
    <>
      <Die transform="translate(31 28) rotate(-14)" value={5} color="#CC2F3C" />
      <Die transform="translate(72 53) rotate(12)" value={5} color="#CC2F3C" />
    </>
  ),
  farkle: (
    <>
      <Die transform="translate(30 28) rotate(10)" value={1} color="#B8500A" />
      <Die transform="translate(72 53) rotate(-13)" value={5} color="#B8500A" face="#FFE2C2" />
    </>
  ),
  phase10: (
    <>
      <CardDrawing transform="translate(36 38) rotate(-13)" label="9" color="#CC2F3C" />
      <CardDrawing transform="translate(72 41) rotate(9)" label="10" color="#1463D6" />
    </>
  ),
  uno: (
    <>
      <CardDrawing transform="translate(34 38) rotate(-13)" label="+2" color="#0E7A4B" />
      <CardDrawing transform="translate(72 41) rotate(10)" label="7" color="#BE2470" />
    </>
  ),
  qwixx: (
    <>
      <Box transform="translate(40 20) rotate(8)" color="#FF8A92" isMarked />
      <Box transform="translate(77 24) rotate(8)" color={GOLD} />
      <Box transform="translate(35 56) rotate(8)" color="#5BD69B" />
      <Box transform="translate(72 60) rotate(8)" color="#7FB5FF" isMarked />
    </>
  ),
};

export function GameArt({ gameType, width }: { gameType: GameType; width: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.8} viewBox="0 0 100 80">
        {DRAWINGS[gameType]}
      </Svg>
    </View>
  );
}

/** The golf art for a bottom right corner: the green extends past those two edges. */
export function GolfCornerArt({ width }: { width: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={width} height={width} viewBox="12 0 82 82">
        <Ellipse cx={68} cy={78} rx={54} ry={27} fill={GREEN_COLOR} />
        {FLAG_AND_BALL}
      </Svg>
    </View>
  );
}

/** A game's art on a rounded square of its accent. */
export function GameBadge({ gameType, size }: { gameType: GameType; size: number }): ReactNode {
  const accentSolid = getSolidAccent(GAME_CATALOG[gameType].accent);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-12 -24 128 128">
        <Rect x={-12} y={-24} width={128} height={128} rx={36} fill={accentSolid} />
        {DRAWINGS[gameType]}
      </Svg>
    </View>
  );
}
