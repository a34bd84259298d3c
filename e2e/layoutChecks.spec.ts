import type { Page } from '@playwright/test';

import { findLayoutProblems } from './support/layout/findLayoutProblems';
import { expect, test } from './support/test';

const TRUNCATED = 'width: 40px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis';
const UNNAMED_BUTTON = '<div role="button" style="width: 44px; height: 44px"></div>';
const SMALL_BUTTON = '<div role="button" style="width: 44px; height: 30px">Undo</div>';
const WIDE_TEXT = '<div style="width: 600px; text-align: right">Total</div>';

const FAILING_CASES = [
  ['text past the right edge', WIDE_TEXT, 'horizontal overflow: "Total"'],
  [
    'a control past the left edge',
    '<div role="button" aria-label="Back" style="margin-left: -9px; height: 44px"></div>',
    'horizontal overflow: "Back"',
  ],
  ['a truncated number', `<div style="${TRUNCATED}">123,456</div>`, 'cut-off number: "123,456"'],
  [
    'a wrapped number',
    '<div style="width: 40px; overflow-wrap: anywhere">123456</div>',
    'cut-off number: "123456"',
  ],
  [
    'a vertically clipped number',
    '<div style="height: 10px; overflow: hidden">42</div>',
    'cut-off number: "42"',
  ],
  ['a control without a name', UNNAMED_BUTTON, 'no accessible name: button at 0,0'],
  ['a small control', SMALL_BUTTON, 'small touch target: "Undo" is 44x30'],
  ['gray text', '<div style="color: #777">Par</div>', 'low contrast: "Par" is 4.48:1'],
  ['translucent text', '<div style="opacity: 0.2">Par</div>', 'low contrast: "Par" is 1.61:1'],
  [
    'text over a sibling of its own color',
    `<svg width="99" height="99"><rect width="99" height="99" /></svg>
     <div style="position: absolute; top: 0">Par</div>`,
    'low contrast: "Par" is 1.00:1',
  ],
] as const;

const PASSING_CASES = [
  ['wide content in a scroll view', `<div style="overflow-x: auto">${WIDE_TEXT}</div>`],
  [
    'wide content that follows a scroll view',
    `<div data-testid="scroll-synced" style="overflow: hidden">${WIDE_TEXT}</div>`,
  ],
  ['a truncated name', `<div style="${TRUNCATED}">${'Alexandra'.repeat(9)}</div>`],
  ['a small control in a dense grid', `<div data-testid="dense-grid">${SMALL_BUTTON}</div>`],
  ['a hidden screen', `<div aria-hidden="true">${UNNAMED_BUTTON}</div>`],
  ['a screen behind a modal', `${UNNAMED_BUTTON}<div aria-modal="true">Menu</div>`],
  ['gray text in a disabled control', '<div aria-disabled="true" style="color: #ccc">Par</div>'],
  ['white text on black', '<div style="background: #000"><p style="color: #fff">Par</p></div>'],
] as const;

async function findFixtureProblems(page: Page, html: string): Promise<string[]> {
  await page.setContent(`<!doctype html>
    <meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1" />
    <body style="margin: 0; font: 20px monospace">${html}</body>`);
  return findLayoutProblems(page);
}

for (const [description, html, expectedProblem] of FAILING_CASES) {
  test(`the layout check reports ${description}`, async ({ page }) => {
    expect(await findFixtureProblems(page, html)).toEqual([expectedProblem]);
  });
}

for (const [description, html] of PASSING_CASES) {
  test(`the layout check accepts ${description}`, async ({ page }) => {
    expect(await findFixtureProblems(page, html)).toEqual([]);
  });
}
