import { screen } from '@testing-library/react-native';

import { getImage, pressKeys, tap, tapAgainQuickly } from '../../../test/support/renderApp';
import { renderRoundGame } from '../../../test/support/roundEntries';
import { createRange } from '../../scoring/numbers';

/** Renders a game in which Ravi (5 a round) and Mia (10) have completed `phaseCount` phases. */
function renderPhase10(phaseCount = 0) {
  const entries = createRange(1, phaseCount).flatMap((round) =>
    [5, 10].map((points, seat) => ({ seat, round, points, meta: { phaseDone: true } })),
  );
  return renderRoundGame({ type: 'phase10' }, entries);
}

const togglePhase = () => tap('Phase completed', 'switch');

it('advances only the player who completed the phase, and passes the deal', async () => {
  await renderPhase10();
  tap('Score round 1');
  togglePhase();
  tap('Next: Mia');
  pressKeys(35);
  tap('Done');
  expect(getImage('Ravi, 1st, gold, Phase 2: Set of 3 + run of 4, 0 points')).toBeVisible();
  expect(getImage('Mia, 2nd, silver, Phase 1: 2 sets of 3, 35 points, deals')).toBeVisible();
});

it('adds counted cards to typed points', async () => {
  await renderPhase10();
  tap('Score round 1');
  tap('Count cards');
  tap(/^1–9/);
  tapAgainQuickly(/^1–9/);
  tap(/^Wild/);
  tap(/^Skip card/);
  tap('Remove last card');
  tap('Type points');
  pressKeys(10);
  expect(screen.getByText('35 + 10')).toBeVisible();
  expect(screen.getByText('Ravi: 0 → 45')).toBeVisible();
});

it('moves a player back when an earlier phase is switched off', async () => {
  await renderPhase10(3);
  tap('Rounds');
  tap('Ravi, round 2, 5, Phase 2');
  togglePhase();
  tap('Done');
  expect(screen.getByRole('button', { name: 'Ravi, round 3, 5, Phase 2' })).toBeVisible();
});

it('shows each player at their phase in the guide', async () => {
  await renderPhase10(3);
  tap('Phase guide');
  expect(screen.getAllByRole('img', { name: /^For example/ })).toHaveLength(10);
  expect(getImage('On phase 4: Ravi and Mia')).toBeVisible();
});

it('decides a shared last phase by the lowest total, after the whole round', async () => {
  await renderPhase10(9);
  tap('Score round 10');
  togglePhase();
  tap('Next: Mia');
  expect(screen.queryByText('Phase 10 completed — end game?')).toBeNull();

  togglePhase();
  tap('Done');
  tap('End game');
  expect(screen.getByText('by 45 points, with all ten phases')).toBeVisible();
});

it('keeps the input with its player when another phone enters the next one', async () => {
  const { receiveEntry } = await renderPhase10();
  tap('Score round 1');
  pressKeys(15);
  togglePhase();
  receiveEntry({ seat: 1, round: 1, points: 40, meta: {} });
  tap('Done');
  expect(getImage(/^Ravi, .*Phase 2.*15 points/)).toBeVisible();
  expect(getImage(/^Mia, .*Phase 1.*40 points/)).toBeVisible();
});
