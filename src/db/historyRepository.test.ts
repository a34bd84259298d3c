import { commitPoints, createGame, createTestStores } from '../../test/support/createTestStores';
import { selectHistory, selectLastPlayedActiveGame } from './historyRepository';

async function createHistory() {
  const stores = await createTestStores();
  const heartsId = createGame(stores, { title: '100% Hearts', names: ['Émile', 'Mia'] });
  stores.games.finishGame(createGame(stores, { type: 'uno', names: ['Ravi', 'Ada'] }));
  createGame(stores, { type: 'golf', names: ['Jonas'] });
  return { stores, heartsId, database: stores.storage.database };
}

it.each([
  { category: 'all', searchText: '', expected: ['Golf', 'UNO', '100% Hearts'] },
  { category: 'uno', searchText: '', expected: ['UNO'] },
  { category: 'unfinished', searchText: '', expected: ['Golf', '100% Hearts'] },
  { category: 'all', searchText: 'hear', expected: ['100% Hearts'] },
  { category: 'all', searchText: 'éMI', expected: ['100% Hearts'] },
  { category: 'all', searchText: '%', expected: ['100% Hearts'] },
  { category: 'all', searchText: "' or 1 --", expected: [] },
  { category: 'golf', searchText: 'ravi', expected: [] },
])('lists $expected for $category and "$searchText"', async ({ expected, ...filter }) => {
  const { database } = await createHistory();
  expect(selectHistory(database, filter, 10).map(({ title }) => title)).toEqual(expected);
});

it('selects the active game with the latest entry', async () => {
  const { stores, heartsId, database } = await createHistory();
  stores.services.clock.advanceTime(1000);
  commitPoints(stores, heartsId, { seat: 0, round: 1, points: 5 });
  expect(selectLastPlayedActiveGame(database)?.id).toBe(heartsId);
});
