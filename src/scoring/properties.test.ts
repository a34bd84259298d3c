import fc from 'fast-check';

import { createGameState } from '../../dev/samples/createGameState';
import { createRandomChanges } from '../../dev/samples/createRandomChanges';
import { createRandomCorrection } from '../../dev/samples/createRandomCorrection';
import { endGame } from '../../dev/samples/generateGame';
import { createRandom } from '../../dev/samples/random';
import { enterChanges, getTotals } from '../../test/scoring/enterChanges';
import { sumValues } from './numbers';
import { getRowKey, invertRowChanges, SCORE_TABLES } from './rowChanges';
import { buildScorecard } from './scorecard';
import { scoreGame } from './scoreGame';
import { GAME_TYPES } from './types';
import { checkRowChanges, validateGameState } from './validation';

const PARAMETERS = { seed: 20_240_607, numRuns: 40 };

/** Generates a game of legal entries and corrections, with each step's changes and prior state. */
function createPlayArbitrary(type) {
  return fc
    .record({
      seed: fc.nat(),
      playerCount: fc.integer({ min: 2, max: 8 }),
      actionCount: fc.integer({ min: 0, max: 150 }),
    })
    .map(({ seed, playerCount, actionCount }) => {
      const random = createRandom(seed);
      const steps = [];
      let state = createGameState({ type, playerCount });
      for (let index = 0; index < actionCount; index += 1) {
        const createChanges = random.getBoolean(15) ? createRandomCorrection : createRandomChanges;
        const changes = createChanges(state, random);
        if (changes.length === 0) continue;
        steps.push({ previousState: state, changes });
        state = enterChanges(state, changes);
      }
      return { state, steps, random };
    });
}

function getRowsByKey(state) {
  return SCORE_TABLES.map((table) =>
    Object.fromEntries(state[table].map((row) => [getRowKey(table, row), row])),
  );
}

describe.each(GAME_TYPES)('properties of %s', (type) => {
  function assertProperty(checkPlay) {
    fc.assert(fc.property(createPlayArbitrary(type), checkPlay), PARAMETERS);
  }

  it('legal play gives a valid state, also when finished and serialized', () => {
    assertProperty(({ state }) => {
      const finishedState = JSON.parse(JSON.stringify(endGame(state, 'finished')));
      expect(validateGameState(state).failure).toBeUndefined();
      expect(validateGameState(finishedState).failure).toBeUndefined();
    });
  });

  it('undo restores the rows of every earlier state', () => {
    assertProperty(({ state, steps }) => {
      let undoneState = state;
      for (const { previousState, changes } of [...steps].reverse()) {
        undoneState = checkRowChanges(undoneState, invertRowChanges(changes)).value;
        expect(getRowsByKey(undoneState)).toEqual(getRowsByKey(previousState));
      }
    });
  });

  it('row order does not change the result or the scorecard', () => {
    assertProperty(({ state, random }) => {
      const shuffledState = { ...state };
      for (const table of SCORE_TABLES) {
        shuffledState[table] = random.pickItems(state[table], state[table].length);
      }
      expect(scoreGame(shuffledState)).toEqual(scoreGame(state));
      expect(buildScorecard(shuffledState)).toEqual(buildScorecard(state));
    });
  });

  it('each scorecard column adds up to the total in the standings', () => {
    assertProperty(({ state }) => {
      const rows = buildScorecard(state);
      const sumColumns = (summedRows) =>
        state.players.map(({ seat }) =>
          sumValues(summedRows.map(({ cells }) => cells[seat].value ?? 0)),
        );
      const scoringRows = rows.filter(
        ({ kind, label }) => kind === 'entry' || label.endsWith('bonus'),
      );
      expect(sumColumns(scoringRows)).toEqual(getTotals(state));
      expect(sumColumns(rows.slice(-1))).toEqual(getTotals(state));
    });
  });
});
