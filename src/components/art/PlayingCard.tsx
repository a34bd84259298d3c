import Ban from 'lucide-react-native/icons/ban';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text';
import { GOLD, INK, WHITE } from '../../ui/theme';

const CARD_COLORS = { red: '#CC2F3C', yellow: GOLD, green: '#0E7A4B', blue: '#1463D6' };
const WILD_BACKGROUND = '#3B3854';
const WILD_DOT_COLORS = ['#FF8A92', GOLD, '#7FB5FF', '#5BD69B'];
const HEIGHT_RATIO = 1.4;

export type CardColor = keyof typeof CARD_COLORS;
/** A number is a number card of that value. */
export type CardFace = number | 'skip' | 'reverse' | 'drawTwo' | 'wild' | 'wildDrawFour';

interface PlayingCardProps {
  face: CardFace;
  /** Ignored for the wild faces. */
  color?: CardColor;
  /** The height is 1.4 times `width`. */
  width: number;
}

/** Decorative: the card that it represents is always named beside it or in a label. */
export const PlayingCard = memo(function PlayingCard({
  face,
  color = 'blue',
  width,
}: PlayingCardProps): ReactNode {
  const isWild = face === 'wild' || face === 'wildDrawFour';
  const isInk = !isWild && color === 'yellow';
  const cardStyle = {
    width,
    height: Math.round(width * HEIGHT_RATIO),
    padding: Math.max(2, Math.round(width * 0.06)),
    borderRadius: width * 0.2,
    backgroundColor: isWild ? WILD_BACKGROUND : CARD_COLORS[color],
  };
  return (
    <View aria-hidden style={cardStyle}>
      <View style={[styles.frame, isInk && styles.inkFrame, { borderRadius: width * 0.14 }]}>
        <CardSymbol face={face} width={width} isInk={isInk} />
      </View>
    </View>
  );
});

interface CardSymbolProps extends Pick<PlayingCardProps, 'face' | 'width'> {
  isInk: boolean;
}

function CardSymbol({ face, width, isInk }: CardSymbolProps): ReactNode {
  if (face === 'skip' || face === 'reverse') {
    const Glyph = face === 'skip' ? Ban : Repeat2;
    return <Glyph color={isInk ? INK : WHITE} size={width * 0.56} strokeWidth={2.75} />;
  }
  if (face === 'wild') return <WildDots dotSize={width * 0.22} />;

  const label = face === 'drawTwo' ? '+2' : face === 'wildDrawFour' ? '+4' : String(face);
  const fontSize = Math.round(width * (label.length > 1 ? 0.48 : 0.6));
  return (
    <>
      <Text
        weight="bold"
        color={isInk ? 'ink' : 'white'}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.25) }}
      >
        {label}
      </Text>
      {face === 'wildDrawFour' && <WildDots dotSize={width * 0.11} isInline />}
    </>
  );
}

function WildDots({ dotSize, isInline }: { dotSize: number; isInline?: boolean }): ReactNode {
  const gap = dotSize / 4;
  const dotStyle = { width: dotSize, height: dotSize, borderRadius: dotSize / 2 };
  return (
    <View style={[styles.dots, { gap }, !isInline && [styles.diamond, { width: 2.3 * dotSize }]]}>
      {WILD_DOT_COLORS.map((backgroundColor) => (
        <View key={backgroundColor} style={[dotStyle, { backgroundColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'rgba(255, 255, 255, 0.35)',
  },
  inkFrame: { borderColor: 'rgba(23, 22, 31, 0.2)' },
  dots: { flexDirection: 'row' },
  diamond: { flexWrap: 'wrap', transform: [{ rotate: '45deg' }] },
});
