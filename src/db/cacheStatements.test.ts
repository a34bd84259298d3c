import { cacheStatements } from './cacheStatements';

function createCountingClient() {
  const counts = { prepared: 0, finalized: 0 };
  const execute = () => ({ changes: 0, lastInsertRowId: 0, getAllSync: () => [] });
  const client = cacheStatements({
    prepareSync() {
      counts.prepared += 1;
      return { executeSync: execute, finalizeSync: () => (counts.finalized += 1) };
    },
  });
  return { counts, runSql: (sql) => client.prepareSync(sql).executeSync([]) };
}

it('prepares a repeated statement once', () => {
  const { counts, runSql } = createCountingClient();
  runSql('select 1');
  runSql('select 1');
  expect(counts.prepared).toBe(1);
});

it('finalizes the statements beyond the cache limit', () => {
  const { counts, runSql } = createCountingClient();
  for (let index = 0; index < 250; index += 1) runSql(`select ${index}`);
  expect(counts.finalized).toBe(50);
});
