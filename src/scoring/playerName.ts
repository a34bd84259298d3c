import { string, ValidationError } from 'yup';

import type { Failure } from './result';

export const MAX_NAME_LENGTH = 24;

/** Collapses whitespace and control characters to single spaces, trims, and converts to NFC. */
export function normalizeName(text: string): string {
  return text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

/** Returns the key for case-insensitive comparison and search of names and titles. */
export function getNameKey(text: string): string {
  // Uppercasing first folds "ß" to "ss". Final sigma is folded so that substring search matches.
  return normalizeName(text).toUpperCase().toLowerCase().replaceAll('ς', 'σ');
}

export function countCodePoints(text: string): number {
  return [...text].length;
}

export const playerNameSchema = string()
  .transform((value: unknown) => (typeof value === 'string' ? normalizeName(value) : value))
  .defined()
  .test('nameRequired', 'Enter a name.', (name = '') => normalizeName(name) !== '')
  .test(
    'nameTooLong',
    `A name can have up to ${MAX_NAME_LENGTH} characters.`,
    (name = '') => countCodePoints(name) <= MAX_NAME_LENGTH,
  );

/** `existingNames` are the names of all other players who are not deleted. */
export function validatePlayerName(name: string, existingNames: string[]): Failure | null {
  try {
    playerNameSchema.validateSync(name);
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return { code: error.type ?? 'invalidName', message: error.message };
  }
  const nameKey = getNameKey(name);
  const duplicate = existingNames.find((existingName) => getNameKey(existingName) === nameKey);
  return duplicate === undefined
    ? null
    : { code: 'duplicateName', message: `There is already a player named ${duplicate}.` };
}
