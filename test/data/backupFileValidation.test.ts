import { createGameState } from '../../dev/samples/createGameState';
import { planRestore } from '../../src/backup/planRestore';
import {
  createBackupText,
  createDevice,
  createPickedFile,
  createTwoGameHistory,
  dumpTables,
  readHistory,
  restoreText,
} from './backupFixtures';

let backupText;

beforeAll(async () => {
  backupText = await createBackupText(await createDevice(createTwoGameHistory()));
});

async function getRefusal(file) {
  const device = await createDevice();
  const tables = dumpTables(device.stores);
  const result = await planRestore(device, file);
  expect(dumpTables(device.stores)).toEqual(tables);
  return result.failure;
}

function editBackup(editDocument) {
  const document = JSON.parse(backupText);
  editDocument(document);
  return JSON.stringify(document);
}

function reverseKeys(_key, value) {
  const isRecord = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isRecord ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

const reformatText = (text) => JSON.stringify(JSON.parse(text), null, 4);

describe('a file that an editor saved again', () => {
  it.each([
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
    ['indentation and unescaped accents', reformatText],
    ['decomposed accents', (text) => reformatText(text).normalize('NFD')],
    ['reordered keys', (text) => JSON.stringify(JSON.parse(text), reverseKeys)],
  ])('restores the same with %s', async (_, transformText) => {
    const device = await createDevice();

    await restoreText(device, transformText(backupText));

    expect(readHistory(device.stores)).toEqual(createTwoGameHistory());
  });

  it('has its course names normalized', async () => {
    const options = { holeCount: 9, firstHole: 1, courseName: 'Ble\u0301\u00A0Vert\0' };
    const { players } = createTwoGameHistory();
    const games = [createGameState({ type: 'golf', players, options })];
    const device = await createDevice();

    await restoreText(
      device,
      editBackup((document) => Object.assign(document, { games })),
    );

    expect(readHistory(device.stores).games[0].game.options.courseName).toBe('Blé Vert');
  });

  it.each(['latin1', 'utf16le'])('is refused in %s, which would garble names', async (encoding) => {
    const text = Buffer.from(reformatText(backupText), encoding).toString('utf8');

    expect((await getRefusal(createPickedFile(text))).code).toBe('wrongEncoding');
  });
});

describe('a file that is not a whole backup', () => {
  it.each([
    ['', 'emptyFile'],
    ['\uFEFF \r\n', 'emptyFile'],
    ['Round,Ravi\r\n1,5', 'foreignFile'],
    ['\uFFFDPNG\r\n\u001a\n\0\0', 'foreignFile'],
    ['null', 'foreignFile'],
    ['[]', 'foreignFile'],
    ['{"version":1,"players":[],"games":[]}', 'foreignFile'],
    ['{"format":"digital-scorekeeper-backup","version":2,"archive":{}}', 'newerVersion'],
    ['{"format":"digital-scorekeeper-backup","version":1}', 'invalidBackup'],
  ])('refuses %j as %s', async (text, expectedCode) => {
    expect((await getRefusal(createPickedFile(text))).code).toBe(expectedCode);
  });

  it.each([{ version: 0 }, { version: '1' }, { createdAt: 1e20 }, { games: {} }])(
    'refuses a backup with %j',
    async (fields) => {
      const text = editBackup((document) => Object.assign(document, fields));

      expect((await getRefusal(createPickedFile(text))).code).toBe('invalidBackup');
    },
  );

  it('recognizes truncation at every length', async () => {
    const device = await createDevice();
    const codes = new Set();

    for (let length = 1; length < backupText.trimEnd().length; length += 1) {
      const file = createPickedFile(backupText.slice(0, length));
      codes.add((await planRestore(device, file)).failure.code);
    }

    expect([...codes]).toEqual(['truncatedFile']);
  });

  it('checks the size limit before reading', async () => {
    const readText = jest.fn();

    const failure = await getRefusal({ name: 'video.mp4', byteCount: 100_000_001, readText });

    expect(failure.message).toBe(
      'This file is larger than 100 MB, the most that a backup can hold.',
    );
    expect(readText).not.toHaveBeenCalled();
  });

  it('accepts a file of exactly the size limit', async () => {
    const file = { ...createPickedFile(backupText), byteCount: 100_000_000 };

    expect(await getRefusal(file)).toBeUndefined();
  });

  it('explains a file that the platform cannot read', async () => {
    const file = { name: 'a.json', byteCount: 9, readText: () => Promise.reject(new Error('EIO')) };

    expect((await getRefusal(file)).code).toBe('fileUnreadable');
  });
});

describe('a backup with one invalid entry', () => {
  const MISMATCH = 'Its results don’t match its scores.';

  it.each([
    ['a wrong finalScore', 1, ({ games }) => (games[0].players[0].finalScore = 50), MISMATCH],
    ['a wrong rank', 1, ({ games }) => (games[0].players[0].rank = 1), MISMATCH],
    ['a wrong isComplete', 1, ({ games }) => (games[0].players[0].isComplete = false), MISMATCH],
    ['results while active', 2, ({ games }) => (games[1].players[0].finalScore = 30), MISMATCH],
    [
      'a score as text',
      2,
      ({ games }) => (games[1].roundEntries[0].points = '30'),
      'Its data is damaged or incomplete at “roundEntries[0].points”.',
    ],
    ['no fields', 3, ({ games }) => games.push(null), 'Its data is damaged or incomplete.'],
    ['a repeated id', 3, ({ games }) => games.push(games[0]), 'It is listed twice.'],
    [
      'a score out of range',
      2,
      ({ games }) => (games[1].roundEntries[0].points = 1_000_000),
      'A score is a whole number from −999,999 to 999,999.',
    ],
    [
      'an unknown player',
      1,
      ({ players }) => players.pop(),
      'One of its players is missing from the backup.',
    ],
  ])('names the game with %s', async (_, gameNumber, editDocument, reason) => {
    const failure = await getRefusal(createPickedFile(editBackup(editDocument)));

    expect(failure.message).toBe(`Game ${gameNumber} in this backup isn’t valid. ${reason}`);
  });

  it.each([
    [{ id: 'player-1' }, 'Zoë is listed twice.'],
    [{ name: 'RAVI' }, 'RAVI is listed twice.'],
    [{ name: ' ' }, 'Its data is damaged or incomplete at “name”.'],
    [{ color: 'red' }, 'Its data is damaged or incomplete at “color”.'],
  ])('names the player with %j', async (fields, reason) => {
    const text = editBackup(({ players }) => Object.assign(players[1], fields));

    const failure = await getRefusal(createPickedFile(text));

    expect(failure.message).toBe(`Player 2 in this backup isn’t valid. ${reason}`);
  });
});
