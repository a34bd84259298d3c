import { createGameState, createPlayers } from '../../../dev/samples/createGameState';
import { describeTurn } from './describeTurn';

it.each([
  [['Ravi', 'Mia'], 358, 'Ravi’s turn · 1 of 13'],
  [['Ravi', 'Mia'], 288, 'Turn 1 of 13'],
  [['Ravi', 'Maximiliana'], 358, 'Turn 1 of 13'],
])('describes the turn of %j at width %i as "%s"', (names, contentWidth, expectedText) => {
  const state = createGameState({ type: 'yahtzee', players: createPlayers(names, 0) });
  expect(describeTurn(state, contentWidth)).toBe(expectedText);
});
