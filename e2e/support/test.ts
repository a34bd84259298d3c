import { test as baseTest, expect } from '@playwright/test';

export { expect };

/**
 * Fails on a console error, a console warning or an uncaught exception in any page. A test that
 * expects one removes it from `consoleProblems`.
 */
export const test = baseTest.extend<{ consoleProblems: string[] }>({
  consoleProblems: [
    async ({ context }, runTest) => {
      const problems: string[] = [];
      context.on('console', (message) => {
        const type = message.type();
        if (type === 'error' || type === 'warning') problems.push(`${type}: ${message.text()}`);
      });
      context.on('weberror', (webError) => problems.push(`uncaught: ${webError.error().stack}`));
      await runTest(problems);
      expect(problems, 'console errors, warnings and uncaught exceptions').toEqual([]);
    },
    { auto: true },
  ],
});
