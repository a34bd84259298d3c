import { openFinishedGame, resumeGame, tapButtons } from './actions';
import type { ScreenState } from './screenStates';

type StateFactory = (
  name: string,
  sample: ScreenState['sample'],
  ...buttonNames: (string | RegExp)[]
) => ScreenState;

/** Returns factories for states that tap buttons after opening a sample's game of one type. */
export function createGameStateFactories(gameName: string): {
  createActiveState: StateFactory;
  createFinishedState: StateFactory;
} {
  const createFactory =
    (openGame: typeof resumeGame): StateFactory =>
    (name, sample, ...buttonNames) => ({
      name,
      sample,
      async open(page) {
        await openGame(page, gameName);
        await tapButtons(page, ...buttonNames);
      },
    });
  return {
    createActiveState: createFactory(resumeGame),
    createFinishedState: createFactory(openFinishedGame),
  };
}
