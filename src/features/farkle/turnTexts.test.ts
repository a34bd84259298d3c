import { createGameState, createRoundEntries } from '../../../dev/samples/createGameState';
import { getFarkleProgress } from '../../scoring/games/farkle/turns';
import { describeChips, describeProjection } from './turnTexts';

it.each([
  { rounds: [], points: 0, expected: '500 to get on' },
  { rounds: [], points: 450, expected: '50 more to get on' },
  { rounds: [], points: 500, expected: 'New total 500' },
  { rounds: [[600, 500]], points: 0, expected: 'Total 600' },
  { rounds: [[600, 500]], points: 50, expected: 'New total 650' },
  { rounds: [[9000, 10_000]], points: 950, expected: '50 behind' },
  { rounds: [[9000, 10_000]], points: 1000, expected: 'Bank to tie' },
  { rounds: [[9000, 10_000]], points: 1050, expected: 'Bank to lead' },
])('describes $points points after $rounds as "$expected"', ({ rounds, points, expected }) => {
  const state = createGameState({ type: 'farkle', roundEntries: createRoundEntries(rounds) });
  expect(describeProjection(state, getFarkleProgress(state), points)).toBe(expected);
});

it('omits the earliest chips of a long turn', () => {
  expect(describeChips([50, 100, 200, 300, 1000])).toBe('… + 100 + 200 + 300 + 1,000');
});
