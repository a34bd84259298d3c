import { act, screen } from '@testing-library/react-native';

import { commitRounds } from '../../../test/support/createTestStores';
import {
  enterRound,
  pressKeys,
  renderGame,
  restartApp,
  tap,
  tapAgainQuickly,
  typeText,
} from '../../../test/support/renderApp';

const END_QUESTION = 'Target reached — end game?';

function renderRounds(rounds, options = {}) {
  return renderGame(options, (stores, gameId) => commitRounds(stores, gameId, rounds));
}

const getTotal = (name, total) => screen.getByRole('img', { name: `${name}’s total, ${total}` });

describe('entry', () => {
  it('previews the total of a sum', async () => {
    await renderRounds([[31, 0]]);
    tap('Add round');
    pressKeys('13+5-2');
    expect(screen.getByText(/31 → 47$/)).toBeVisible();
  });

  it('counts every rapid press of a key', async () => {
    await renderGame();
    tap('Add round');
    tap('1');
    tapAgainQuickly('1');
    tapAgainQuickly('1');
    expect(screen.getByRole('tab', { name: 'Ravi, 111' })).toBeVisible();
  });

  it('advances one player on a double tap of Next', async () => {
    await renderGame({ names: ['Ravi', 'Mia', 'Jonas'] });
    tap('Add round');
    pressKeys(5);
    tap('Next: Mia');
    tapAgainQuickly('Skip to Jonas');
    expect(screen.getByRole('tab', { name: /^Mia/ })).toBeSelected();
  });

  it('leaves a skipped cell empty', async () => {
    await renderGame();
    tap('Add round');
    tap('Skip to Mia');
    pressKeys(0);
    tap('Done');
    expect(screen.getByRole('button', { name: 'Ravi, round 1, empty' })).toBeVisible();
  });

  it('offers a new round while the latest one has empty cells', async () => {
    await renderRounds([[5]]);
    tap('Add round');
    tap('New round');
    expect(screen.getByRole('heading', { name: 'Round 2' })).toBeVisible();
  });

  it('keeps a confirmed cell of an unfinished round after a restart', async () => {
    const services = await renderGame();
    tap('Add round');
    pressKeys(-25);
    tap('Next: Mia');
    await restartApp(services);
    tap(/^Resume/);
    expect(getTotal('Ravi', '−25')).toBeVisible();
  });

  it('keeps the typed value when the write fails', async () => {
    const { sqlite } = await renderGame();
    tap('Add round');
    pressKeys(25);
    sqlite.failStatements(/^insert/);
    tap('Next: Mia');
    expect(screen.getByRole('tab', { name: 'Ravi, 25' })).toBeSelected();
  });

  it('names the limit when a sum exceeds it', async () => {
    await renderGame();
    tap('Add round');
    pressKeys('999999+1');
    tap('Next: Mia');
    expect(screen.getByRole('alert')).toHaveTextContent(/999,999/);
  });

  it('announces a changed total', async () => {
    const { accessibility } = await renderGame();
    enterRound([25, 0]);
    expect(accessibility.announcements).toEqual(['Ravi, 25']);
  });

  it('closes the keypad on a back press', async () => {
    const { system } = await renderGame();
    tap('Add round');
    act(() => system.emitBackPress());
    expect(screen.getByRole('button', { name: 'Add round' })).toBeVisible();
  });
});

describe('corrections', () => {
  it('replaces an earlier cell', async () => {
    await renderRounds([[25, 40]]);
    tap('Ravi, round 1, 25');
    pressKeys(7);
    tap('Done');
    expect(getTotal('Ravi', 7)).toBeVisible();
  });

  it('deletes a cell', async () => {
    await renderRounds([[25, 40]]);
    tap('Ravi, round 1, 25');
    tap('Delete');
    expect(screen.getByRole('button', { name: 'Ravi, round 1, empty' })).toBeVisible();
  });

  it('undoes the last entry', async () => {
    await renderGame();
    enterRound([25, 40]);
    tap('Undo');
    expect(getTotal('Mia', 0)).toBeVisible();
  });

  it('redoes an undone entry', async () => {
    await renderGame();
    enterRound([25, 40]);
    tap('Undo');
    tap('Redo');
    expect(getTotal('Mia', 40)).toBeVisible();
  });
});

describe('setup during play', () => {
  it('passes the deal after each round', async () => {
    await renderRounds([[25, 40]]);
    expect(screen.getByRole('img', { name: 'Mia deals' })).toBeVisible();
  });

  it('starts a late player at the chosen score', async () => {
    await renderRounds([[25, 40]]);
    tap('Menu');
    tap('Add a player');
    typeText('New player’s name', 'Ada');
    tap('Add');
    pressKeys(30);
    tap('Add to game');
    expect(getTotal('Ada', 30)).toBeVisible();
  });

  it('ranks again when the win mode changes', async () => {
    await renderRounds([[25, 40]]);
    tap('Menu');
    tap('Edit game');
    tap('Lowest wins', 'radio');
    tap('Save');
    expect(screen.getByRole('img', { name: 'Ravi, 1st, gold, 25' })).toBeVisible();
  });
});

describe('ending', () => {
  it('does not prompt in the middle of a round', async () => {
    await renderGame({ target: 50 });
    tap('Add round');
    pressKeys(60);
    tap('Next: Mia');
    expect(screen.queryByText(END_QUESTION)).toBeNull();
  });

  it('prompts when the entry of an incomplete round is closed', async () => {
    await renderGame({ target: 50 });
    tap('Add round');
    pressKeys(60);
    tap('Next: Mia');
    tap('Close');
    expect(screen.getByText(END_QUESTION)).toBeVisible();
  });

  it('keeps End game in view after Keep playing', async () => {
    await renderGame({ target: 50 });
    enterRound([60, 0]);
    tap('Keep playing');
    expect(screen.getByRole('button', { name: 'End game' })).toBeVisible();
  });

  it('names tied winners', async () => {
    await renderGame({ target: 50 });
    enterRound([60, 60]);
    tap('End game');
    expect(screen.getByRole('heading', { name: 'Ravi and Mia tie' })).toBeVisible();
  });

  it('starts a rematch with the same players and no scores', async () => {
    await renderGame({ target: 50 });
    enterRound([60, 0]);
    tap('End game');
    tap('Rematch');
    expect(getTotal('Ravi', 0)).toBeVisible();
  });

  it('returns to Home when the game is abandoned', async () => {
    await renderGame();
    tap('Menu');
    tap('End game');
    tap('Abandon');
    expect(screen.getByRole('button', { name: 'History, 1 game' })).toBeVisible();
  });
});

describe('keep awake', () => {
  it('holds a lock during a game', async () => {
    const { keepAwake } = await renderGame();
    expect(keepAwake.getLockCount()).toBe(1);
  });

  it('releases the lock on leaving', async () => {
    const { keepAwake } = await renderGame();
    tap('Back');
    expect(keepAwake.getLockCount()).toBe(0);
  });
});
