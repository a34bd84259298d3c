import { createFakeSqlite } from '../../dev/fakes/createFakeSqlite';
import { interceptStatements } from '../../dev/fakes/interceptStatements';

/**
 * `runWithFault` fails the statement at `faultIndex`, counted from the start of `operation`. A null
 * `faultIndex` only counts the statements.
 */
export async function createFaultySqlite() {
  const sqlite = await createFakeSqlite();
  let statementCount = 0;
  let failingIndex = null;
  const openClient = () =>
    interceptStatements(sqlite.openClient(), (_statement, execute) => {
      if (statementCount++ === failingIndex) throw new Error('database or disk is full');
      return execute();
    });

  async function runWithFault(faultIndex, operation) {
    statementCount = 0;
    failingIndex = faultIndex;
    const result = await operation();
    failingIndex = null;
    return { result, statementCount };
  }
  return { sqlite: { ...sqlite, openClient }, runWithFault };
}
