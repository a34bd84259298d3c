import { getDefaultSetup, validateGameSetup } from './gameSetup';
import { GAME_TYPES } from './types';

describe('validateGameSetup', () => {
  it.each(GAME_TYPES)('accepts the default setup of %s', (type) => {
    expect(validateGameSetup(getDefaultSetup(type), 2)).toBeNull();
  });

  it.each([
    ['custom', 1, undefined],
    ['golf', 1, undefined],
    ['uno', 8, undefined],
    ['golf', 0, 'Choose at least 1 player.'],
    ['yahtzee', 1, 'Choose at least 2 players.'],
    ['custom', 9, 'A game can have up to 8 players.'],
  ])('for %s with %i players reports %s', (type, playerCount, expectedMessage) => {
    expect(validateGameSetup(getDefaultSetup(type), playerCount)?.message).toBe(expectedMessage);
  });

  it.each([
    ['custom', { title: 'x'.repeat(40), winMode: 'low', target: 1 }, undefined],
    ['custom', { title: '  ' }, 'invalidTitle'],
    ['custom', { title: 'x'.repeat(41) }, 'invalidTitle'],
    ['custom', { target: 0 }, 'invalidTarget'],
    ['custom', { target: 1_000_000 }, 'invalidTarget'],
    ['custom', { target: 10.5 }, 'invalidTarget'],
    ['custom', { options: { holeCount: 9 } }, 'invalidOptions'],
    ['yahtzee', { winMode: 'low' }, 'invalidWinMode'],
    ['yahtzee', { target: 100 }, 'invalidTarget'],
    ['uno', { target: null }, 'invalidTarget'],
    ['farkle', { target: 20_000, options: { entryThreshold: 1000 } }, undefined],
    ['farkle', { target: 4500 }, 'invalidTarget'],
    ['farkle', { target: 20_500 }, 'invalidTarget'],
    ['farkle', { target: 5250 }, 'invalidTarget'],
    ['farkle', { options: { entryThreshold: 750 } }, 'invalidOptions'],
    ['golf', { options: { holeCount: 9, firstHole: 10, courseName: '' } }, undefined],
    ['golf', { options: { holeCount: 18, firstHole: 10, courseName: '' } }, 'invalidOptions'],
    [
      'golf',
      { options: { holeCount: 9, firstHole: 1, courseName: 'x'.repeat(41) } },
      'invalidCourseName',
    ],
  ])('for %s with %j reports %s', (type, fields, expectedCode) => {
    expect(validateGameSetup({ ...getDefaultSetup(type), ...fields }, 2)?.code).toBe(expectedCode);
  });
});
