import { format } from 'node:util';

import { afterEach } from '@jest/globals';

// A test that expects output replaces the method: jest.spyOn(console, 'error').mockImplementation().
const messages: string[] = [];

for (const level of ['error', 'warn'] as const) {
  // Throwing here would let the caller's own catch block hide the failure.
  console[level] = (...values: unknown[]) => {
    messages.push(`console.${level}: ${format(...values)}`);
  };
}

afterEach(() => {
  const unexpectedMessages = messages.splice(0);
  if (unexpectedMessages.length > 0) throw new Error(unexpectedMessages.join('\n\n'));
});
