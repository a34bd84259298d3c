import { captureException, init, setTags } from '@sentry/react-native';

import type { ErrorReporter } from '../services';
import { sanitizeEvent } from './sanitizeEvent';

const MAX_QUEUED_REPORTS = 30;

/** Without `dsn` the Sentry SDK never starts, and errors go only to the device log. */
export function createErrorReporter(dsn: string | undefined): ErrorReporter {
  if (!dsn) return { reportError: (error) => console.error(error), setTags() {} };

  // The native SDK reads its tags from the Sentry scope; JavaScript events read them from here.
  let tags: Record<string, string> = {};

  callSentry(() =>
    init({
      dsn,
      maxCacheItems: MAX_QUEUED_REPORTS,
      maxQueueSize: MAX_QUEUED_REPORTS,
      // Native crashes bypass beforeSend, so the SDK must not collect user text at all.
      maxBreadcrumbs: 0,
      attachScreenshot: false,
      attachViewHierarchy: false,
      sendDefaultPii: false,
      // These send data when nothing has crashed.
      enableAppHangTracking: false,
      enableAutoPerformanceTracing: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      beforeSend(event, hint) {
        hint.attachments = [];
        return sanitizeEvent(event, tags);
      },
    }),
  );

  return {
    reportError: (error) => callSentry(() => captureException(error)),
    setTags({ screen, gameType }) {
      tags = { screen, gameType: gameType ?? 'none' };
      callSentry(() => setTags(tags));
    },
  };
}

function callSentry(operation: () => void): void {
  try {
    operation();
  } catch (error) {
    console.warn('A Sentry SDK call failed', error);
  }
}
