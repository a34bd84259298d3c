import { pickInitialSeat } from './findOwnSeat';

const players = [
  { seat: 0, playerId: null },
  { seat: 1, playerId: null },
  { seat: 2, playerId: 'mia' },
];

it.each([
  { sessionId: 'session', seats: [0, 2], expected: 2 },
  { sessionId: 'session', seats: [1], expected: 1 },
  { sessionId: null, seats: [0, 2], expected: 0 },
])('picks $expected of $seats with sessionId $sessionId', ({ sessionId, seats, expected }) => {
  expect(pickInitialSeat({ game: { sessionId }, players }, seats)).toBe(expected);
});
