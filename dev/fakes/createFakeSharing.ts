import type { SharingService } from '../../src/platform/services';

export type SharedFile = Parameters<SharingService['shareFile']>[0];

export function createFakeSharing(): SharingService & { sharedFiles: SharedFile[] } {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    async shareFile(file) {
      sharedFiles.push(file);
    },
  };
}
