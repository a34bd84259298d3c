import type { GameLabel } from '../db/backupRepository';
import type { Services } from '../platform/services';
import { createFailure, createSuccess, type Result } from '../scoring/result';

export interface ExportedFile {
  name: string;
  type: 'json' | 'csv';
  text: string;
}

/** A file made from the whole history, and what it leaves out because it cannot be read. */
export interface HistoryExport {
  file: ExportedFile;
  gameCount: number;
  /** Excludes deleted players. Null for a file that has no list of players. */
  playerCount: number | null;
  skippedGames: GameLabel[];
  skippedPlayerNames: string[];
}

/** Returns "2026-06-15 09:05" in local time, which spreadsheets in every locale read as a date. */
export function formatLocalDateTime(timestamp: number): string {
  const offsetMs = new Date(timestamp).getTimezoneOffset() * 60_000;
  return new Date(timestamp - offsetMs).toISOString().slice(0, 16).replace('T', ' ');
}

/** Keeps only the letters and digits of `title`, which are valid in every file system and URI. */
export function createExportedFile(
  title: string,
  timestamp: number,
  type: ExportedFile['type'],
  text: string,
): ExportedFile {
  const words = title.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? ['Scores'];
  const date = formatLocalDateTime(timestamp).slice(0, 10);
  return { name: `${words.join('-')}-${date}.${type}`, type, text };
}

/** Resolves when the share sheet closes. The platform does not say whether the file was sent. */
export async function shareExportedFile(
  { files, sharing, errorReporter }: Services,
  { name, type, text }: ExportedFile,
): Promise<Result> {
  try {
    const uri = await files.writeTemporaryFile(name, text);
    await sharing.shareFile({ uri, type, title: name });
    return createSuccess(undefined);
  } catch (error) {
    errorReporter.reportError(error);
    const message = 'Couldn’t share the file. Check your phone’s free space and try again.';
    return createFailure({ code: 'shareFailed', message });
  }
}
