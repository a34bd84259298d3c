import { createGame, createTestStores } from '../../test/support/createTestStores';
import { commitPars, getGolfOptions } from '../../test/support/golfRounds';
import { selectCourseNames, selectCoursePars } from './courseRepository';

async function createRounds(rounds: [courseName: string, parsByHole: Record<number, number>][]) {
  const stores = await createTestStores();
  rounds.forEach(([courseName, parsByHole], index) => {
    stores.services.clock.advanceTime(1000);
    const options = { ...getGolfOptions(courseName, 18), names: [`Golfer ${index}`] };
    commitPars(stores, createGame(stores, options), parsByHole);
  });
  createGame(stores, { title: 'Hearts' });
  return stores.storage.database;
}

it('lists each named course once, newest first, in its newest spelling', async () => {
  const database = await createRounds([
    ['oak hollow', { 1: 3 }],
    ['Old Mill', { 1: 3 }],
    ['', { 1: 3 }],
    ['Oak Hollow', { 1: 3 }],
  ]);
  expect(selectCourseNames(database)).toEqual(['Oak Hollow', 'Old Mill']);
});

it('takes the par of each hole from the newest round on the course that has one', async () => {
  const database = await createRounds([
    ['Oak Hollow', { 1: 3, 2: 5 }],
    ['Oak Hollow', { 10: 6 }],
    ['Oak Hollow', { 1: 5 }],
    ['Old Mill', { 2: 3, 3: 3 }],
  ]);
  expect(selectCoursePars(database, ' OAK  hollow')).toEqual([
    { hole: 1, par: 5 },
    { hole: 2, par: 5 },
    { hole: 10, par: 6 },
  ]);
});
