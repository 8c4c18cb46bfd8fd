import { NativeModules } from 'react-native';
import { createDatabaseAdapter } from './createDatabaseAdapter';

// The library's JavaScript runs for real, over this replacement of its native side.
let executedStatements;
let connection;

function executeStatement({ qid, sql, params }) {
  executedStatements.push([sql, params]);
  return sql.includes('missing')
    ? { qid, type: 'error', result: { code: 5, message: 'no such table' } }
    : { qid, type: 'success', result: { rows: [{ id: 1 }, { id: 2 }] } };
}

NativeModules.SQLite = {
  open: jest.fn((options, onSuccess) => setTimeout(onSuccess)),
  close: (options, onSuccess) => setTimeout(onSuccess),
  backgroundExecuteSqlBatch: ({ executes }, onSuccess) =>
    setTimeout(() => onSuccess(executes.map(executeStatement))),
};

const listExecutedSql = () => executedStatements.map(([sql]) => sql);

beforeEach(async () => {
  executedStatements = [];
  connection = await createDatabaseAdapter().open();
});

afterEach(() => connection.close());

test('opens the database in the directory that iOS backs up', () => {
  expect(NativeModules.SQLite.open.mock.lastCall[0]).toMatchObject({
    name: 'tideleaf.db',
    dblocation: 'libs',
  });
});

test('returns the rows of a query', async () => {
  const rows = await connection.query('SELECT id FROM tags');

  expect(rows).toEqual([{ id: 1 }, { id: 2 }]);
});

test('binds the parameters of a query', async () => {
  await connection.query('SELECT ?, ?', ['Sea', 3]);

  expect(executedStatements.at(-1)).toEqual(['SELECT ?, ?', ['Sea', 3]]);
});

test('rejects a failed query with an Error', async () => {
  await expect(connection.query('SELECT * FROM missing')).rejects.toThrow(
    'no such table',
  );
});

test('commits a batch as one transaction', async () => {
  await connection.executeBatch([['DELETE FROM a'], ['DELETE FROM b', []]]);

  expect(listExecutedSql()).toEqual([
    'BEGIN',
    'DELETE FROM a',
    'DELETE FROM b',
    'COMMIT',
  ]);
});

test('rolls back a batch when a statement fails', async () => {
  const batch = [['DELETE FROM a'], ['DELETE FROM missing']];

  await expect(connection.executeBatch(batch)).rejects.toThrow('no such table');
  expect(listExecutedSql().at(-1)).toBe('ROLLBACK');
});
