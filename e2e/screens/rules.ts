import { getControl, tapButtons } from '../support/actions';
import type { ScreenState } from '../support/screenStates';
import { scrollToTop } from '../support/scroll';

/** The sections that each guide is scrolled to, in addition to its top. */
const SECTIONS_BY_GAME: Record<string, string[]> = {
  'Any game': ['Ties share a place'],
  Golf: ['Common penalties'],
  Yahtzee: ['Lower section', 'Rolling another Yahtzee'],
  Farkle: ['What scores', 'Big rolls', 'Good to know'],
  'Phase 10': ['Cards left in hand', 'The ten phases'],
  UNO: ['Cards and points'],
  Qwixx: ['Points for each row'],
};

function createGuideState(gameName: string, section?: string): ScreenState {
  return {
    name: section ? `${gameName}, ${section}` : gameName,
    async open(page) {
      await tapButtons(page, 'Rules', `${gameName} rules`);
      if (section) await scrollToTop(getControl(page, section, 'heading'));
    },
  };
}

export const screenStates: ScreenState[] = [
  { name: 'list', open: (page) => tapButtons(page, 'Rules') },
  ...Object.entries(SECTIONS_BY_GAME).flatMap(([gameName, sections]) => [
    createGuideState(gameName),
    ...sections.map((section) => createGuideState(gameName, section)),
  ]),
];
