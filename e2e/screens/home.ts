import { addPlayers, tapButtons } from '../support/actions';
import type { ScreenState } from '../support/screenStates';

export const screenStates: ScreenState[] = [
  { name: 'first use', async open() {} },
  { name: 'resume', sample: 'small', async open() {} },
  { name: 'resume with 8 players', sample: 'edge-cases', async open() {} },
  { name: 'new game, first use', open: (page) => tapButtons(page, /^Any game/) },
  { name: 'new game, repeat', sample: 'small', open: (page) => tapButtons(page, /^Any game/) },
  { name: 'new game, full', sample: 'edge-cases', open: (page) => tapButtons(page, /^Any game/) },
  {
    name: 'new game, invalid',
    async open(page) {
      await tapButtons(page, /^Any game/);
      await page.getByLabel('Title').fill('');
      await addPlayers(page, ['Ravi', 'ravi']);
    },
  },
  { name: 'target', open: (page) => tapButtons(page, /^Any game/, /^Target/) },
];
