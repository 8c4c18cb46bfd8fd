import { createTestServices } from '../../../dev/testing/createTestServices';
import { buildSessionStatements, toSessionPayload } from './sessionRecords';

test('stores a received session once, however often it arrives', async () => {
  const [sender, receiver] = [
    await createTestServices(),
    await createTestServices(),
  ];
  const startedAt = Date.parse('2027-01-11T09:50');
  const session = await sender.focus.saveSession({
    startedAt,
    focusedSec: 1500,
  });
  const [row] = await sender.database.query('SELECT * FROM focus_sessions');
  const statements = buildSessionStatements({
    id: row.id,
    payload: toSessionPayload(row),
    updatedAt: row.updated_at,
    syncState: 'synced',
  });

  await receiver.database.executeBatch([...statements, ...statements]);

  receiver.platform.clock.set(startedAt);
  expect(await receiver.focus.getSession(row.id)).toEqual(session);
  expect(await receiver.stats.getTodayMin()).toBe(25);
});

test('files a session from another zone under its own local day and hour', async () => {
  const { database, focus } = await createTestServices();
  const startedAt = Date.parse('1970-01-03T07:00+09:00');
  const { id, ...payload } = await focus.saveSession({
    startedAt,
    focusedSec: 60,
  });
  payload.intervals[0].utcOffsetMin = 540;

  await database.executeBatch(
    buildSessionStatements({ id: 'received', payload, updatedAt: 1 }),
  );

  expect(
    await database.query(
      "SELECT day, hour FROM focus_hours WHERE session_id = 'received'",
    ),
  ).toEqual([{ day: 2, hour: 7 }]);
});
