import { fireEvent, render, screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { App } from '../../src/App';
import { openStores, type Stores } from '../../src/store/openStores';
import { createGame, type TestGameOptions } from './createTestStores';

/** Renders the real app and waits for Home. `arrange` stores data before the launch. */
export async function renderApp(arrange?: (stores: Stores) => unknown, services?: FakeServices) {
  const appServices = services ?? (await createFakeServices());
  if (arrange) arrange(await openStores(appServices));
  render(<App services={appServices} />);
  await findHeading('Scorekeeper');
  return appServices;
}

/** Launches the app again on the same database, with nothing kept in memory. */
export async function restartApp(services: FakeServices) {
  screen.unmount();
  await renderApp(undefined, services);
}

/** Renders the app on the score screen of a new game. */
export async function renderGame(
  options?: TestGameOptions,
  arrange?: (stores: Stores, gameId: string) => unknown,
) {
  const services = await renderApp((stores) => {
    const gameId = createGame(stores, options);
    arrange?.(stores, gameId);
  });
  tap(/^Resume/);
  return services;
}

type Name = string | RegExp;

export function findHeading(name: Name) {
  return screen.findByRole('heading', { name }, { timeout: 30_000 });
}

/** Returns a group of texts that a screen reader reads as one element, such as a standings row. */
export function getImage(name: Name) {
  return screen.getByRole('img', { name });
}

let eventTimeMs = 0;

function createPressEvent(elapsedMs: number) {
  eventTimeMs += elapsedMs;
  return { timeStamp: eventTimeMs, nativeEvent: { pageX: 0, pageY: 0 } };
}

/** Presses a control, long enough after the previous press not to be a double tap. */
export function tap(name: Name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }), createPressEvent(1000));
}

/** Presses a control at the position of the previous press, 100 ms after it. */
export function tapAgainQuickly(name: Name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }), createPressEvent(100));
}

export function typeText(label: Name, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Creates players on the New Game screen. */
export function addPlayers(names: string[]) {
  for (const name of names) {
    typeText('New player’s name', name);
    tap('Add');
  }
}

const KEY_NAMES = { '-': 'Minus', '+': 'Plus' };

/** Presses the keypad keys of `expression`, such as "13+5". */
export function pressKeys(expression: string | number) {
  for (const key of String(expression)) tap(KEY_NAMES[key] ?? key);
}

/** Enters a round of a custom game. */
export function enterRound(pointsBySeat: number[]) {
  tap('Add round');
  for (const points of pointsBySeat) {
    pressKeys(points);
    tap(/^(Next: .*|Done)$/);
  }
}
