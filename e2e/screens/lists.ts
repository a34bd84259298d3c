import { tapButtons } from '../support/actions';
import type { ScreenState } from '../support/screenStates';

export const screenStates: ScreenState[] = [
  { name: 'players, empty', open: (page) => tapButtons(page, /^Players/) },
  { name: 'players', sample: 'edge-cases', open: (page) => tapButtons(page, /^Players/) },
  { name: 'edit player', sample: 'small', open: (page) => tapButtons(page, /^Players/, /^Edit/) },
  {
    name: 'delete player',
    sample: 'edge-cases',
    open: (page) => tapButtons(page, /^Players/, /^Edit/, 'Delete'),
  },
  { name: 'history, empty', open: (page) => tapButtons(page, /^History/) },
  { name: 'history', sample: 'small', open: (page) => tapButtons(page, /^History/) },
  {
    name: 'history, 8 players',
    sample: 'edge-cases',
    open: (page) => tapButtons(page, /^History/),
  },
  {
    name: 'history, no match',
    sample: 'small',
    async open(page) {
      await tapButtons(page, /^History/);
      await page.getByLabel('Search').fill('zzz');
      await page.getByText('No games match').waitFor();
    },
  },
];
