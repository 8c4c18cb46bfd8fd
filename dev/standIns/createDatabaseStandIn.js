const MAX_PARAMETER_COUNT = 999;
const TYPED_STATEMENT = /^\s*(INSERT|UPDATE|DELETE)\s/i;
const UNSUPPORTED_SYNTAX = /\b(RETURNING|DROP\s+COLUMN|json_\w+\s*\()/i;

/**
 * Android binds typed parameters only for INSERT, UPDATE and DELETE. In any
 * other statement a number becomes text and null becomes an empty string.
 */
function bindAsAndroid(sql, parameters) {
  const values = parameters.map(value =>
    typeof value === 'boolean' ? Number(value) : (value ?? null),
  );
  return TYPED_STATEMENT.test(sql)
    ? values
    : values.map(value => String(value ?? ''));
}

function assertRunsOnAndroid(sql, parameters) {
  if (parameters.length > MAX_PARAMETER_COUNT) {
    throw new Error(`too many SQL variables: ${parameters.length}`);
  }
  if (UNSUPPORTED_SYNTAX.test(sql)) {
    throw new Error(`SQLite 3.28 on Android cannot run: ${sql}`);
  }
}

/** SQLite through sql.js, with the limits of the oldest supported Android. */
export function createDatabaseStandIn({ SQL, disk, initialBytes, onWrite }) {
  const database = new SQL.Database(initialBytes);
  let queryCount = 0;

  function runStatement(sql, parameters = []) {
    assertRunsOnAndroid(sql, parameters);
    const statement = database.prepare(sql);
    try {
      statement.bind(bindAsAndroid(sql, parameters));
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  function runTransaction(statements) {
    if (disk.isFull) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    database.run('BEGIN');
    try {
      statements.forEach(([sql, parameters]) => runStatement(sql, parameters));
      database.run('COMMIT');
    } catch (error) {
      database.run('ROLLBACK');
      throw error;
    }
    onWrite?.();
  }

  return {
    async open() {
      let isOpen = true;
      function assertOpen() {
        if (!isOpen) {
          throw new Error('database has been closed');
        }
      }

      return {
        async query(sql, parameters) {
          assertOpen();
          queryCount += 1;
          return runStatement(sql, parameters);
        },
        async executeBatch(statements) {
          assertOpen();
          runTransaction(statements);
        },
        async close() {
          isOpen = false;
        },
      };
    },

    getQueryCount: () => queryCount,

    exportBytes() {
      const bytes = database.export();
      // export() reopens the connection, which resets this pragma.
      database.run('PRAGMA foreign_keys = ON');
      return bytes;
    },
  };
}
