import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { openStores } from '../store/openStores';
import { insertDiceRolls, selectDiceRolls } from './diceRepository';

async function insertRollsAt(times) {
  const { database } = (await openStores(await createFakeServices())).storage;
  for (const rolledAt of times) insertDiceRolls(database, [{ values: [2, 5], total: 7, rolledAt }]);
  return selectDiceRolls(database);
}

it('keeps only the newest 50 rolls', async () => {
  const rolls = await insertRollsAt(Array.from({ length: 53 }, (_, index) => index + 1));
  expect(rolls).toHaveLength(50);
  expect(rolls[0]).toEqual({ id: 53, values: [2, 5], total: 7, rolledAt: 53 });
  expect(rolls[49].rolledAt).toBe(4);
});

it('lists the last roll first after the clock is set back', async () => {
  const rolls = await insertRollsAt([2000, 1000]);
  expect(rolls.map((roll) => roll.rolledAt)).toEqual([1000, 2000]);
});
