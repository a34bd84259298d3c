import { shareAsync } from 'expo-sharing';

import type { SharedFileType, SharingService } from '../services';

const CONTENT_TYPES: Record<SharedFileType, { mimeType: string; UTI: string }> = {
  png: { mimeType: 'image/png', UTI: 'public.png' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  binary: { mimeType: 'application/octet-stream', UTI: 'public.data' },
};

export function createSharing(): SharingService {
  let pendingShare: Promise<void> | null = null;
  return {
    shareFile({ uri, type, title }) {
      // Android rejects a second share while a sheet is open, so a double tap joins the first.
      pendingShare ??= shareAsync(uri, { ...CONTENT_TYPES[type], dialogTitle: title }).finally(
        () => {
          pendingShare = null;
        },
      );
      return pendingShare;
    },
  };
}
