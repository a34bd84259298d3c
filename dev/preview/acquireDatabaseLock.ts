import { showStatus } from './showStatus';

/** A reload releases the previous page's lock within this time. */
const STATUS_DELAY_MS = 1000;

/** Waits until no other tab uses the database, since two tabs would overwrite each other's data. */
export async function acquireDatabaseLock(databaseName: string): Promise<void> {
  let hideStatus: (() => void) | undefined;
  const timer = setTimeout(() => {
    hideStatus = showStatus(
      'This device is open in another tab. Close that tab, or add ?device=NAME to the address.',
    );
  }, STATUS_DELAY_MS);

  await new Promise<void>((resolve) => {
    // The callback's promise never settles, so the lock is held until the page unloads.
    void navigator.locks.request(databaseName, () => new Promise(() => resolve()));
  });
  clearTimeout(timer);
  hideStatus?.();
}
