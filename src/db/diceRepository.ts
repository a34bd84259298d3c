import { desc, notInArray } from 'drizzle-orm';

import type { Database } from './database';
import { diceRolls } from './schema/device';

export const MAX_STORED_ROLL_COUNT = 50;

export type DiceRoll = typeof diceRolls.$inferSelect;

/** Returns the newest roll first. The order is by id, because the clock can be set back. */
export function selectDiceRolls(database: Database): DiceRoll[] {
  return database.select().from(diceRolls).orderBy(desc(diceRolls.id)).all();
}

/** Stores `rolls`, then deletes all but the newest `MAX_STORED_ROLL_COUNT`. */
export function insertDiceRolls(
  database: Database,
  rolls: (typeof diceRolls.$inferInsert)[],
): void {
  database.insert(diceRolls).values(rolls).run();
  const newestIds = database
    .select({ id: diceRolls.id })
    .from(diceRolls)
    .orderBy(desc(diceRolls.id))
    .limit(MAX_STORED_ROLL_COUNT);
  database.delete(diceRolls).where(notInArray(diceRolls.id, newestIds)).run();
}

export function deleteDiceRolls(database: Database): void {
  database.delete(diceRolls).run();
}
