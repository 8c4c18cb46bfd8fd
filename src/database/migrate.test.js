import { createTestPlatform } from '../../dev/createTestPlatform';
import { migrate } from './migrate';

const CREATE_NOTES = [
  'CREATE TABLE notes (text TEXT)',
  "INSERT INTO notes VALUES ('kept')",
];
const ADD_COLOR = ['ALTER TABLE notes ADD COLUMN color TEXT'];

async function openVersionOne() {
  const platform = await createTestPlatform();
  const connection = await platform.database.open();
  await migrate(connection, [CREATE_NOTES]);
  return connection;
}

test('applies only the pending migrations', async () => {
  const connection = await openVersionOne();

  await migrate(connection, [CREATE_NOTES, ADD_COLOR]);

  expect(await connection.query('SELECT * FROM notes')).toEqual([
    { text: 'kept', color: null },
  ]);
});

test('leaves data and version untouched when a migration fails', async () => {
  const connection = await openVersionOne();
  const migrations = [CREATE_NOTES, ADD_COLOR, ['DELETE FROM notes', 'BROKEN']];

  await expect(migrate(connection, migrations)).rejects.toMatchObject({
    code: 'migrationFailed',
  });

  expect(await connection.query('SELECT * FROM notes')).toEqual([
    { text: 'kept' },
  ]);
  expect(await connection.query('PRAGMA user_version')).toEqual([
    { user_version: 1 },
  ]);
});

test('refuses a database from a newer version and keeps its data', async () => {
  const connection = await openVersionOne();

  await expect(migrate(connection, [])).rejects.toMatchObject({
    code: 'databaseTooNew',
  });

  expect(await connection.query('SELECT * FROM notes')).toHaveLength(1);
});
