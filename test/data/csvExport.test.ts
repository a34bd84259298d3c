import {
  createGameState,
  createPlayers,
  createRoundEntries,
} from '../../dev/samples/createGameState';
import { generateGame } from '../../dev/samples/generateGame';
import { createGameCsv, createHistoryCsv } from '../../src/backup/csvExport';
import { scoreGame } from '../../src/scoring/scoreGame';
import { GAME_TYPES } from '../../src/scoring/types';
import { unwrapResult } from '../support/createTestStores';
import { corruptGame, createDevice, createTwoGameHistory } from './backupFixtures';

const getLines = ({ text }) => text.trim().split('\r\n');

describe('createGameCsv', () => {
  it('writes a byte order mark, accents, bare negative numbers and empty cells', () => {
    const state = createGameState({
      type: 'custom',
      title: 'Belote',
      players: createPlayers(['Zoë', '山田']),
      roundEntries: createRoundEntries([
        [-1500, 0],
        [20, null],
      ]),
    });

    expect(createGameCsv(state).text).toBe(
      '\uFEFF"Belote","Zoë","山田","Notes"\r\n"Round 1",-1500,0,\r\n"Round 2",20,,\r\n"Total",-1480,0,\r\n',
    );
  });

  it.each([
    ['=1+1', `"'=1+1"`],
    ['+Ravi', `"'+Ravi"`],
    ['-2', `"'-2"`],
    ['@SUM(A1)', `"'@SUM(A1)"`],
    ['Al "Ace", Jr.', '"Al ""Ace"", Jr."'],
  ])('writes the name and title %s as text', (name, cell) => {
    const state = createGameState({ type: 'custom', title: name, players: createPlayers([name]) });

    expect(getLines(createGameCsv(state))[0]).toBe(`${cell},${cell},"Notes"`);
  });

  it('writes notes beside the scores', () => {
    const roundEntries = [{ seat: 1, round: 1, points: 0, meta: { farkled: true } }];

    const file = createGameCsv(createGameState({ type: 'farkle', roundEntries }));

    expect(getLines(file)[1]).toBe('"Round 1",,0,"Ravi: Farkle"');
  });

  it.each(GAME_TYPES)('ends a %s scorecard with the totals of the standings', (type) => {
    const state = generateGame({ type, seed: 7 });
    const [first, second] = scoreGame(state).standings;

    expect(getLines(createGameCsv(state)).at(-1)).toContain(`",${first.total},${second.total},`);
  });

  it.each([
    ['Friday Hearts', 'Friday-Hearts-2026-03-07.csv'],
    ['../Us/Them: "A|B"?', 'Us-Them-A-B-2026-03-07.csv'],
    ['Zoë の麻雀 #1', 'Zoë-の麻雀-1-2026-03-07.csv'],
    ['♠️ ♥️', 'Scores-2026-03-07.csv'],
  ])('names the file of %s safely', (title, expectedName) => {
    const startedAt = new Date(2026, 2, 7, 23, 59).getTime();

    expect(createGameCsv(createGameState({ type: 'custom', title, startedAt })).name).toBe(
      expectedName,
    );
  });
});

describe('createHistoryCsv', () => {
  it('writes one row per player per game, with ranks for finished games only', async () => {
    const device = await createDevice(createTwoGameHistory());

    const { file } = unwrapResult(await createHistoryCsv(device));

    expect(file.name).toBe('Scorekeeper-history-2026-06-15.csv');
    expect(file.text.split('\r\n')).toEqual([
      '\uFEFF"Game number","Started","Game","Title","Course","Status","Player","Score","Rank"',
      '1,"2026-03-07 20:05","Any game","Hearts",,"Finished","Ravi",-5,2',
      '1,"2026-03-07 20:05","Any game","Hearts",,"Finished","Zoë",12,1',
      '2,"2026-03-07 20:05","Any game","Rummy",,"Unfinished","Ravi",30,',
      '2,"2026-03-07 20:05","Any game","Rummy",,"Unfinished","Zoë",0,',
      '',
    ]);
  });

  it('writes a course as text, and no score for a golfer without holes', async () => {
    const players = createPlayers(['=1+1']);
    const options = { holeCount: 9, firstHole: 1, courseName: '@Home' };
    const games = [createGameState({ type: 'golf', players, options })];

    const { file } = unwrapResult(await createHistoryCsv(await createDevice({ players, games })));

    expect(getLines(file)[1]).toMatch(/"'@Home","'@Home","Unfinished","'=1\+1",,$/);
  });

  it('skips and names an unreadable game', async () => {
    const device = await createDevice(createTwoGameHistory());
    corruptGame(device.stores, 'hearts');

    const { gameCount, skippedGames } = unwrapResult(await createHistoryCsv(device));

    expect([gameCount, skippedGames.map(({ title }) => title)]).toEqual([1, ['Hearts']]);
  });
});
