import { runTransaction, type Database, type Synchronous } from '../db/database';
import type { ErrorReporter } from '../platform/services';
import { createFailure, createSuccess, type Failure, type Result } from '../scoring/result';
import { Listeners } from './Listeners';

const WRITE_FAILURE: Failure = {
  code: 'writeFailed',
  message: 'Couldn’t save that. Check your phone’s free space and try again.',
};

/** A view of the database whose identity changes with each write, for use as a memoization key. */
interface StorageSnapshot {
  runQuery<Value>(query: (database: Database) => Value): Value;
}

/** Runs every write in one transaction, and notifies subscribers after it commits. */
export class Storage {
  private readonly listeners = new Listeners();
  private snapshot = this.createSnapshot();

  readonly subscribe = this.listeners.subscribe;

  constructor(
    readonly database: Database,
    private readonly errorReporter: ErrorReporter,
  ) {}

  readonly getSnapshot = (): StorageSnapshot => this.snapshot;

  /** If `operation` throws, nothing is stored and the result is a failure. */
  runWrite<Value>(operation: (database: Database) => Synchronous<Value>): Result<Value> {
    let value: Value;
    try {
      value = runTransaction(this.database, operation);
    } catch (error) {
      this.errorReporter.reportError(error);
      return createFailure(WRITE_FAILURE);
    }
    this.snapshot = this.createSnapshot();
    this.listeners.notifyAll();
    return createSuccess(value);
  }

  /** For a read that a write depends on: if `query` throws, the write has failed. */
  runRead<Value>(query: (database: Database) => Value): Result<Value> {
    try {
      return createSuccess(query(this.database));
    } catch (error) {
      this.errorReporter.reportError(error);
      return createFailure(WRITE_FAILURE);
    }
  }

  private createSnapshot(): StorageSnapshot {
    return { runQuery: (query) => query(this.database) };
  }
}
