import { InMemorySqlConnection } from '@/test/fakes/inMemorySqlConnection';

import { createDatabase } from './database';
import { insertRows } from './insertRows';
import { migrateDatabase } from './migrateDatabase';

const CREATE_ITEMS = 'CREATE TABLE items (name TEXT PRIMARY KEY);';

async function openItemsDatabase() {
  const database = createDatabase(await InMemorySqlConnection.open());
  await migrateDatabase(database, [CREATE_ITEMS]);
  return database;
}

test("keeps a concurrent write out of another transaction's rollback", async () => {
  const database = await openItemsDatabase();

  await Promise.allSettled([
    database.runTransaction(async (executor) => {
      await insertRows(executor, 'items', [{ name: 'rolled back' }]);
      throw new Error('transaction failed');
    }),
    insertRows(database, 'items', [{ name: 'committed' }]),
  ]);

  expect(await database.selectAll('SELECT name FROM items')).toEqual([{ name: 'committed' }]);
});

test.each([`'); DROP TABLE items; --`, '"</script>" 100% \\', '😀 مرحبا', '007'])(
  'stores %j unchanged',
  async (name) => {
    const database = await openItemsDatabase();

    await insertRows(database, 'items', [{ name }]);

    expect(await database.selectAll('SELECT name FROM items')).toEqual([{ name }]);
  },
);

test('leaves the data and the version unchanged when a migration fails midway', async () => {
  const database = await openItemsDatabase();
  await insertRows(database, 'items', [{ name: 'existing' }]);

  await expect(
    migrateDatabase(database, [CREATE_ITEMS, 'DELETE FROM items; INVALID SQL;']),
  ).rejects.toThrow('syntax error');

  expect(
    await database.selectAll('SELECT name, user_version FROM items, pragma_user_version'),
  ).toEqual([{ name: 'existing', user_version: 1 }]);
});

test('refuses a database from a newer app', async () => {
  const database = await openItemsDatabase();

  await expect(migrateDatabase(database, [])).rejects.toThrow('storedVersion=1, latestVersion=0');
});
