import { sumValues } from '../../numbers';
import { YAHTZEE_BOX_NAMES } from '../../types';
import { YAHTZEE_BOXES } from './boxes';

const FACES = [1, 2, 3, 4, 5, 6];

function enumerateRolls(dieCount) {
  if (dieCount === 0) return [[]];
  return enumerateRolls(dieCount - 1).flatMap((roll) => FACES.map((face) => [...roll, face]));
}

/** Scores `roll` in every box from the printed rules, independently of the table under test. */
function scoreRoll(roll) {
  const counts = FACES.map((face) => roll.filter((die) => die === face).length);
  const presentFaces = counts.map((count) => (count > 0 ? 'x' : '-')).join('');
  const [ones, twos, threes, fours, fives, sixes] = FACES.map((face) => face * counts[face - 1]);
  const sum = sumValues(roll);
  return {
    ...{ ones, twos, threes, fours, fives, sixes },
    threeOfAKind: Math.max(...counts) >= 3 ? sum : 0,
    fourOfAKind: Math.max(...counts) >= 4 ? sum : 0,
    fullHouse: counts.includes(3) && counts.includes(2) ? 25 : 0,
    smallStraight: presentFaces.includes('xxxx') ? 30 : 0,
    largeStraight: presentFaces.includes('xxxxx') ? 40 : 0,
    yahtzee: counts.includes(5) ? 50 : 0,
    chance: sum,
  };
}

describe('Yahtzee legal values', () => {
  const scores = enumerateRolls(5).map(scoreRoll);

  it.each(YAHTZEE_BOX_NAMES)('of %s are exactly the scores of the 7,776 rolls', (box) => {
    const values = [...new Set(scores.map((score) => score[box]))];
    expect(scores).toHaveLength(7776);
    expect(YAHTZEE_BOXES[box].legalValues).toEqual(values.sort((first, second) => first - second));
  });
});
