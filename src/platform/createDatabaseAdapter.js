import SQLite from 'react-native-sqlite-storage';

// iOS excludes the library's default location from the device backup.
const DATABASE_OPTIONS = { name: 'tideleaf.db', location: 'Library' };

/** The library rejects with strings, `{ message, code }` objects and Errors. */
function throwAsError(failure) {
  throw failure instanceof Error
    ? failure
    : new Error(failure?.message ?? String(failure), { cause: failure });
}

export function createDatabaseAdapter() {
  SQLite.enablePromise(true);

  return {
    async open() {
      // openDatabase mutates its argument.
      const database = await SQLite.openDatabase({ ...DATABASE_OPTIONS }).catch(
        throwAsError,
      );

      return {
        async query(sql, parameters = []) {
          const [result] = await database
            .executeSql(sql, parameters)
            .catch(throwAsError);
          return result.rows.raw();
        },

        async executeBatch(statements) {
          await database.sqlBatch(statements).catch(throwAsError);
        },

        async close() {
          await database.close().catch(throwAsError);
        },
      };
    },
  };
}
