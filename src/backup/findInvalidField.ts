import { array, ValidationError, type AnyObject, type ObjectSchema } from 'yup';

import {
  createStrictObject,
  gamePlayerSchema,
  gameSchema,
  SCORE_ROW_SCHEMAS,
} from '../scoring/schemas';

const rowSchemas = Object.entries<ObjectSchema<AnyObject>>(SCORE_ROW_SCHEMAS);

/** Too slow to apply to every game, so it only locates the fault in a game that was rejected. */
export const fullGameStateSchema = createStrictObject({
  game: gameSchema,
  players: array(gamePlayerSchema).required(),
  ...Object.fromEntries(rowSchemas.map(([table, schema]) => [table, array(schema).required()])),
});

/** Returns the path of a field that `schema` rejects, such as "qwixxMarks[3].row", or null. */
export function findInvalidField(
  schema: { validateSync(value: unknown): unknown },
  value: unknown,
): string | null {
  try {
    schema.validateSync(value);
    return null;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.path || null;
  }
}
