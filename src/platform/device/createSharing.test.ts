import { shareAsync } from 'expo-sharing';

import { createSharing } from './createSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const FILE = { uri: 'file:///cache/results.png', type: 'png', title: 'Friday Hearts' };

beforeEach(() => jest.clearAllMocks());

describe('createSharing', () => {
  it('passes the content type for both platforms', async () => {
    await createSharing().shareFile(FILE);
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/results.png', {
      mimeType: 'image/png',
      UTI: 'public.png',
      dialogTitle: 'Friday Hearts',
    });
  });

  it('opens one share sheet for overlapping calls', async () => {
    const sharing = createSharing();
    await Promise.all([sharing.shareFile(FILE), sharing.shareFile(FILE)]);
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  it('shares again after the sheet closes', async () => {
    const sharing = createSharing();
    await sharing.shareFile(FILE);
    await sharing.shareFile(FILE);
    expect(shareAsync).toHaveBeenCalledTimes(2);
  });

  it('shares again after a failure', async () => {
    const sharing = createSharing();
    shareAsync.mockRejectedValueOnce(new Error('Failed to share the file'));

    await expect(sharing.shareFile(FILE)).rejects.toThrow('Failed to share the file');
    await expect(sharing.shareFile(FILE)).resolves.toBeUndefined();
  });
});
