import { describeRowChange } from './describeRowChange';

const PLAYERS = [{ displayName: 'Ravi' }, { displayName: 'Mia' }];

const createEntry = (points, meta = {}) => ({ seat: 1, round: 3, points, meta });
const createGolfScore = (fields) => ({
  ...{ seat: 0, hole: 7, strokes: null, putts: null, fairway: 'none', girOverride: null },
  ...fields,
});

it.each([
  ['roundEntries', createEntry(-1200), null, ['Mia · Round 3', '−1,200', 'No score']],
  [
    'roundEntries',
    createEntry(0, { farkled: true }),
    createEntry(550),
    ['Mia · Round 3', 'Farkle', '550'],
  ],
  [
    'roundEntries',
    createEntry(5),
    createEntry(5, { phaseDone: true }),
    ['Mia · Round 3', '5', '5, phase completed'],
  ],
  [
    'roundEntries',
    null,
    createEntry(84, { unoWinner: true }),
    ['Mia · Round 3', 'No score', '84, won the round'],
  ],
  [
    'yahtzeeBoxes',
    { seat: 0, box: 'fullHouse', value: 0 },
    { seat: 0, box: 'fullHouse', value: 25 },
    ['Ravi · Full house', '0', '25'],
  ],
  ['yahtzeeBonuses', null, { seat: 0, count: 1 }, ['Ravi · Yahtzee bonuses', '0', '1']],
  [
    'qwixxMarks',
    null,
    { seat: 1, row: 'red', number: 12, locked: true },
    ['Mia · Red 12', 'Not marked', 'Marked and locked'],
  ],
  ['qwixxPenalties', { seat: 1, count: 2 }, null, ['Mia · Penalties', '2', '0']],
  ['golfHoles', null, { hole: 7, par: 5 }, ['Hole 7', 'Par 4', 'Par 5']],
  [
    'golfScores',
    createGolfScore({ strokes: 1 }),
    createGolfScore({ strokes: 5, putts: 2, fairway: 'left', girOverride: true }),
    ['Ravi · Hole 7', '1 stroke', '5 strokes, 2 putts, missed left, green hit'],
  ],
])('describes a change of %s from %j to %j', (table, before, after, expectedTexts) => {
  expect(Object.values(describeRowChange({ table, before, after }, PLAYERS))).toEqual(
    expectedTexts,
  );
});
