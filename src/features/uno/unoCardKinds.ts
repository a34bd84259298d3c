import type { CardColor } from '../../components/art/PlayingCard';
import type { CardKind } from '../../components/cards/usePointsInput';
import { getUnoCardPoints, type UnoCard } from '../../scoring/games/uno/cards';
import { createRange } from '../../scoring/numbers';

const COLORS: CardColor[] = ['red', 'yellow', 'green', 'blue'];

const CARDS: { label: string; face: UnoCard }[] = [
  ...createRange(0, 9).map((face) => ({ label: `Number ${face}`, face })),
  { label: 'Skip', face: 'skip' },
  { label: 'Reverse', face: 'reverse' },
  { label: 'Draw Two', face: 'drawTwo' },
  { label: 'Wild', face: 'wild' },
  { label: 'Wild Draw Four', face: 'wildDrawFour' },
];

/** A card's color does not affect its points. */
export const UNO_CARD_KINDS: CardKind[] = CARDS.map((card, index) => ({
  ...card,
  points: getUnoCardPoints(card.face),
  color: COLORS[index % COLORS.length],
}));
