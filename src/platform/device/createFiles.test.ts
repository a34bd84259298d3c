import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { createFiles } from './createFiles';

// jest-expo backs expo-file-system with an in-memory native module.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const files = createFiles();

describe('writeTemporaryFile', () => {
  it('replaces an earlier file of the same name', async () => {
    await files.writeTemporaryFile('scores.csv', 'A longer first version');
    const uri = await files.writeTemporaryFile('scores.csv', 'Zoë,-5');
    expect(await new File(uri).text()).toBe('Zoë,-5');
  });

  it.each([
    ['Us/Them.csv', 'Us_Them.csv'],
    ['../scores.csv', '.._scores.csv'],
    ['Final [2]: A|B?.csv', 'Final%20_2__%20A_B_.csv'],
    ['100% #1.csv', '100%25%20%231.csv'],
  ])('writes %s directly in the cache directory', async (fileName, expectedName) => {
    expect(await files.writeTemporaryFile(fileName, '')).toBe(`file:///mock/cache/${expectedName}`);
  });
});

describe('pickFile', () => {
  it('returns null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pickFile()).toBeNull();
  });

  it('reads the name, size and text of a file whose provider reports no size', async () => {
    const uri = await files.writeTemporaryFile('copy', '"é"');
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'backup.json', uri }] });

    const file = await files.pickFile();

    expect(file).toMatchObject({ name: 'backup.json', byteCount: 4 });
    expect(await file.readText()).toBe('"é"');
  });
});
