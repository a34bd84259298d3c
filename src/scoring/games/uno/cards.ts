const UNO_ACTION_CARD_POINTS = 20;
const UNO_WILD_CARD_POINTS = 50;

const NAMED_CARD_POINTS = {
  skip: UNO_ACTION_CARD_POINTS,
  reverse: UNO_ACTION_CARD_POINTS,
  drawTwo: UNO_ACTION_CARD_POINTS,
  wild: UNO_WILD_CARD_POINTS,
  wildDrawFour: UNO_WILD_CARD_POINTS,
};

/** A number card is its face value, 0 to 9. */
export type UnoCard = number | keyof typeof NAMED_CARD_POINTS;

export function getUnoCardPoints(card: UnoCard): number {
  return typeof card === 'number' ? card : NAMED_CARD_POINTS[card];
}
