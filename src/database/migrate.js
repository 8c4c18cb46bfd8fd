import { AppError } from '../domain/AppError';

/**
 * Applies all pending migrations in one transaction, so a failure leaves the
 * file at its previous version. Migration N is `migrations[N - 1]`, an array
 * of SQL statements.
 */
export async function migrate(connection, migrations) {
  const [{ user_version: storedVersion }] = await connection.query(
    'PRAGMA user_version',
  );
  const latestVersion = migrations.length;
  if (storedVersion > latestVersion) {
    throw new AppError(
      'databaseTooNew',
      `Database version ${storedVersion} exceeds supported version ${latestVersion}`,
    );
  }
  if (storedVersion === latestVersion) {
    return;
  }

  const statements = [
    ...migrations.slice(storedVersion).flat(),
    `PRAGMA user_version = ${latestVersion}`,
  ];
  try {
    await connection.executeBatch(statements.map(sql => [sql, []]));
  } catch (cause) {
    throw new AppError(
      'migrationFailed',
      `Migration from version ${storedVersion} to ${latestVersion} failed: ${cause.message}`,
      { cause },
    );
  }
}
