import type { ErrorReporter, ErrorTags } from '../../src/platform/services';

interface FakeErrorReporter extends ErrorReporter {
  reportedErrors: unknown[];
  getTags(): ErrorTags | null;
}

export function createFakeErrorReporter(): FakeErrorReporter {
  const reportedErrors: unknown[] = [];
  let currentTags: ErrorTags | null = null;
  return {
    reportedErrors,
    reportError(error) {
      reportedErrors.push(error);
    },
    setTags(tags) {
      currentTags = tags;
    },
    getTags: () => currentTags,
  };
}
