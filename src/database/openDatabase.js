import { Mutex } from 'async-mutex';
import { migrate } from './migrate';
import { MIGRATIONS } from './migrations';

/**
 * Opens and migrates the database.
 *
 * The SQLite library cannot keep a transaction open across an `await`. A
 * write therefore reads what it needs, builds `[sql, parameters]` statements
 * and commits them with one `executeBatch`, all inside `runExclusive` so that
 * no other write comes between. `runExclusive` is not reentrant.
 */
export async function openDatabase(databaseAdapter) {
  const connection = await databaseAdapter.open();
  try {
    await connection.query('PRAGMA foreign_keys = ON');
    // Without it, deleted writing stays readable in the file's free pages.
    await connection.query('PRAGMA secure_delete = ON');
    await migrate(connection, MIGRATIONS);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const writeMutex = new Mutex();
  return {
    query: connection.query,
    executeBatch: connection.executeBatch,
    runExclusive: write => writeMutex.runExclusive(write),
    /** Commits a write that reads nothing first. */
    commit: statements =>
      writeMutex.runExclusive(() => connection.executeBatch(statements)),
    close: () => writeMutex.runExclusive(connection.close),
  };
}
