import { get, set } from 'idb-keyval';

interface Checkpoint {
  bytes: Uint8Array;
  /** The last journal entry that `bytes` includes. */
  sequenceNumber: number;
}

export interface DatabaseStorage {
  loadCheckpoint(): Promise<Checkpoint | undefined>;
  saveCheckpoint(checkpoint: Checkpoint): Promise<void>;
  readJournal(): string | null;
  writeJournal(json: string): void;
}

export function createDatabaseStorage(databaseName: string): DatabaseStorage {
  const journalKey = `journal:${databaseName}`;
  return {
    loadCheckpoint: () => get(databaseName),
    saveCheckpoint: (checkpoint) => set(databaseName, checkpoint),
    readJournal: () => localStorage.getItem(journalKey),
    writeJournal: (json) => localStorage.setItem(journalKey, json),
  };
}
