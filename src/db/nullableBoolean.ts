import { customType } from 'drizzle-orm/sqlite-core';

/** drizzle's boolean mode stores null as 0 when the value is bound to a prepared statement. */
export const nullableBoolean = customType<{ data: boolean | null; driverData: number | null }>({
  dataType: () => 'integer',
  toDriver: (value) => (value === null ? null : Number(value)),
  fromDriver: (value) => (value === null ? null : value === 1),
});
