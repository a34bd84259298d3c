import { array, number, object, type InferType } from 'yup';

import type { ErrorReporter, PickedFile } from '../platform/services';
import { createFailure, createSuccess, type Result } from '../scoring/result';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_BACKUP_BYTE_COUNT,
  MAX_BACKUP_MEGABYTES,
} from './backupFormat';

const FAILURE_MESSAGES = {
  fileTooLarge: `This file is larger than ${MAX_BACKUP_MEGABYTES} MB, the most that a backup can hold.`,
  fileUnreadable: 'This file couldn’t be opened. Download it to your phone and try again.',
  emptyFile: 'This file is empty. Download or copy the backup again.',
  truncatedFile: 'This file is cut off or damaged. Download or copy the backup again.',
  foreignFile: 'This file isn’t a Scorekeeper backup. Look for one named “Scorekeeper-backup”.',
  wrongEncoding: 'This file was saved in another text encoding. Save it as UTF-8 and try again.',
  newerVersion: 'This backup is from a newer version of Scorekeeper. Update the app and try again.',
  invalidBackup: 'This backup is damaged: its version, date, players or games are missing.',
};

/** What decoding UTF-16 or a legacy code page as UTF-8 leaves in the text. */
const DECODING_ARTIFACTS = /[\0\uFFFD]/g;

const envelopeSchema = object({
  version: number().oneOf([BACKUP_VERSION]).required(),
  createdAt: number()
    .test((timestamp = NaN) => !Number.isNaN(new Date(timestamp).getTime()))
    .required(),
  players: array().required(),
  games: array().required(),
}).strict();

/** A backup whose players and games are not validated yet. */
type BackupEnvelope = InferType<typeof envelopeSchema>;

function refuseFile(code: keyof typeof FAILURE_MESSAGES): Result<never> {
  return createFailure({ code, message: FAILURE_MESSAGES[code] });
}

function parseEnvelope(text: string): Result<BackupEnvelope> {
  if (text === '') return refuseFile('emptyFile');
  if (!text.slice(0, 8).replace(DECODING_ARTIFACTS, '').startsWith('{')) {
    return refuseFile('foreignFile');
  }

  let document: Record<string, unknown>;
  try {
    document = JSON.parse(text);
  } catch {
    // The parser's message can quote player names, so it is not reported.
    return refuseFile(text.slice(0, 8).includes('\0') ? 'wrongEncoding' : 'truncatedFile');
  }

  const { format, version } = document;
  if (format !== BACKUP_FORMAT) return refuseFile('foreignFile');
  if (typeof version === 'number' && version > BACKUP_VERSION) return refuseFile('newerVersion');
  if (text.search(DECODING_ARTIFACTS) !== -1) return refuseFile('wrongEncoding');
  return envelopeSchema.isValidSync(document)
    ? createSuccess(document)
    : refuseFile('invalidBackup');
}

export async function parseBackupFile(
  file: PickedFile,
  errorReporter: ErrorReporter,
): Promise<Result<BackupEnvelope>> {
  if (file.byteCount > MAX_BACKUP_BYTE_COUNT) return refuseFile('fileTooLarge');
  let text: string;
  try {
    text = await file.readText();
  } catch (error) {
    errorReporter.reportError(error);
    return refuseFile('fileUnreadable');
  }
  // JavaScript's whitespace includes the byte order mark, which `JSON.parse` rejects.
  return parseEnvelope(text.trimStart());
}
