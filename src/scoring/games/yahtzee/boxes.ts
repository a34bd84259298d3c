import { createRange } from '../../numbers';
import { YAHTZEE_BOX_NAMES, type YahtzeeBoxName } from '../../types';

export const YAHTZEE_FIXED_POINTS = {
  fullHouse: 25,
  smallStraight: 30,
  largeStraight: 40,
  yahtzee: 50,
};
export const UPPER_BONUS_THRESHOLD = 63;
export const UPPER_BONUS_POINTS = 35;
export const YAHTZEE_BONUS_POINTS = 100;
export const MAX_YAHTZEE_BONUS_COUNT = 12;

export const UPPER_BOX_NAMES = YAHTZEE_BOX_NAMES.slice(0, 6);
export const LOWER_BOX_NAMES = YAHTZEE_BOX_NAMES.slice(6);

interface BoxDefinition {
  label: string;
  /** User-facing text that states what the box scores. */
  rule: string;
  /** Ascending. */
  legalValues: number[];
}

const DICE_SUMS = createRange(5, 30);

function defineUpperBox(label: string, face: number): BoxDefinition {
  const legalValues = createRange(0, 5).map((dieCount) => dieCount * face);
  return { label, rule: `${face} for each ${face} rolled, up to ${face * 5}`, legalValues };
}

/** Returns the die face that an upper box counts, or null for a lower box. */
export function getBoxFace(box: YahtzeeBoxName): number | null {
  const index = UPPER_BOX_NAMES.indexOf(box);
  return index === -1 ? null : index + 1;
}

function defineOfAKindBox(label: string): BoxDefinition {
  return { label, rule: 'the sum of the dice (5 to 30), or 0', legalValues: [0, ...DICE_SUMS] };
}

function defineFixedBox(label: string, points: number): BoxDefinition {
  return { label, rule: `${points} or 0`, legalValues: [0, points] };
}

export const YAHTZEE_BOXES: Record<YahtzeeBoxName, BoxDefinition> = {
  ones: defineUpperBox('Ones', 1),
  twos: defineUpperBox('Twos', 2),
  threes: defineUpperBox('Threes', 3),
  fours: defineUpperBox('Fours', 4),
  fives: defineUpperBox('Fives', 5),
  sixes: defineUpperBox('Sixes', 6),
  threeOfAKind: defineOfAKindBox('3 of a kind'),
  fourOfAKind: defineOfAKindBox('4 of a kind'),
  fullHouse: defineFixedBox('Full house', YAHTZEE_FIXED_POINTS.fullHouse),
  smallStraight: defineFixedBox('Small straight', YAHTZEE_FIXED_POINTS.smallStraight),
  largeStraight: defineFixedBox('Large straight', YAHTZEE_FIXED_POINTS.largeStraight),
  yahtzee: defineFixedBox('Yahtzee', YAHTZEE_FIXED_POINTS.yahtzee),
  chance: { label: 'Chance', rule: 'the sum of the dice (5 to 30)', legalValues: DICE_SUMS },
};
