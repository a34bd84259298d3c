import { readdirSync, readFileSync } from 'node:fs';

import { generateSQLiteDrizzleJson, generateSQLiteMigration } from 'drizzle-kit/api';
import { sql } from 'drizzle-orm';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createFakeSqlite } from '../../dev/fakes/createFakeSqlite';
import { NewerSchemaError } from '../../src/db/assertSchemaSupported';
import { openStores } from '../../src/store/openStores';
import { createDevice, createTwoGameHistory } from './backupFixtures';

/** Lists columns, foreign keys and indexes in an order that `ALTER TABLE` does not affect. */
function describeSchema(client) {
  const queryRows = (query) => client.prepareSync(query).executeSync([]).getAllSync();
  const tables = `(select name as owner from sqlite_master where type = 'table' and name != '__drizzle_migrations')`;
  return {
    columns: queryRows(
      `select owner, name, type, "notnull", dflt_value, pk from ${tables}, pragma_table_info(owner) order by 1, 2`,
    ),
    foreignKeys: queryRows(
      `select owner, "from", "table", "to", on_delete from ${tables}, pragma_foreign_key_list(owner) order by 1, 2`,
    ),
    indexes: queryRows(
      `select sql from sqlite_master where type = 'index' and sql not null order by name`,
    ),
  };
}

async function generateSchemaSnapshot() {
  const schemaModules = readdirSync('src/db/schema').map((fileName) =>
    jest.requireActual(`../../src/db/schema/${fileName}`),
  );
  return generateSQLiteDrizzleJson(Object.assign({}, ...schemaModules), undefined, 'snake_case');
}

async function createServicesFromBytes(bytes) {
  return createFakeServices({ sqlite: await createFakeSqlite({ bytes }) });
}

describe('the committed migrations', () => {
  it('leave drizzle-kit nothing to generate', async () => {
    const fileName = readdirSync('src/db/migrations/meta')
      .sort()
      .findLast((name) => name.endsWith('_snapshot.json'));
    const lastSnapshot = JSON.parse(readFileSync(`src/db/migrations/meta/${fileName}`, 'utf8'));

    expect(await generateSQLiteMigration(lastSnapshot, await generateSchemaSnapshot())).toEqual([]);
  });

  it('create the tables that the drizzle schema declares', async () => {
    const statements = await generateSQLiteMigration(
      await generateSQLiteDrizzleJson({}),
      await generateSchemaSnapshot(),
    );
    const expectedClient = (await createFakeSqlite()).openClient();
    statements.forEach((statement) => expectedClient.execSync(statement));

    const { services } = await createDevice();

    expect(describeSchema(services.sqlite.openClient())).toEqual(describeSchema(expectedClient));
  });

  it('roll back when one statement fails, and apply on a retry', async () => {
    const services = await createFakeServices();
    services.sqlite.failStatements(/CREATE TABLE `round_entries`/);
    await expect(openStores(services)).rejects.toThrow('round_entries');
    services.sqlite.clearFailures();
    expect(describeSchema(services.sqlite.openClient()).columns).toEqual([]);

    const stores = await openStores(services);

    expect(stores.players.createPlayer({ name: 'Ravi', color: '#FF7A66' }).ok).toBe(true);
  });
});

describe('a database that cannot be used', () => {
  it('is left unchanged if a newer version of the app migrated it', async () => {
    const { services: newerServices, stores } = await createDevice(createTwoGameHistory());
    const { database } = stores.storage;
    database.run(sql`alter table games add column venue text`);
    database.run(
      sql`insert into __drizzle_migrations (hash, created_at) values ('', 4102444800000)`,
    );
    const bytes = newerServices.sqlite.exportBytes();
    const services = await createServicesFromBytes(bytes);

    await expect(openStores(services)).rejects.toThrow(NewerSchemaError);

    expect(Buffer.compare(services.sqlite.exportBytes(), bytes)).toBe(0);
  });

  it('is left unchanged if it is not a SQLite file', async () => {
    const bytes = new Uint8Array(4096).fill(7);
    const services = await createServicesFromBytes(bytes);

    await expect(openStores(services)).rejects.toThrow('file is not a database');

    expect(Buffer.compare(services.sqlite.exportBytes(), bytes)).toBe(0);
  });
});
