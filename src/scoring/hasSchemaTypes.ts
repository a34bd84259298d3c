import { type AnySchema, ObjectSchema } from 'yup';

/**
 * Whether `value` has the types and keys that `schema` declares. It skips the schema's tests, such
 * as `integer` and `max`, which makes it fast enough for every row of a backup.
 */
export function hasSchemaTypes(schema: AnySchema, value: unknown): boolean {
  if (!schema.isType(value)) return false;
  if (!(schema instanceof ObjectSchema) || value === null) return true;
  const fields = schema.fields as Record<string, AnySchema>;
  const record = value as Record<string, unknown>;
  return (
    Object.keys(record).every((key) => Object.hasOwn(fields, key)) &&
    Object.entries(fields).every(([key, field]) => hasSchemaTypes(field, record[key]))
  );
}
