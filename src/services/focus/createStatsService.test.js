import { createTestServices } from '../../../dev/testing/createTestServices';
import { getDayNumber } from '../../domain/focus/localTime';

const MINUTE_MS = 60_000;
const toDay = date => getDayNumber(new Date(`${date}T12:00`));
const listMinutes = ({ bars }) => bars.map(({ focusedMin }) => focusedMin);

/** Each session is `[local start time, focusedSec, label]`. */
async function createStats(sessions) {
  const { focus, stats } = await createTestServices();
  for (const [time, focusedSec, label] of sessions) {
    await focus.saveSession({ startedAt: Date.parse(time), focusedSec, label });
  }
  return stats;
}

test('counts a countdown stopped at 19 min but not one at 59 s', async () => {
  const { focus, stats, platform } = await createTestServices();
  platform.clock.set('2027-01-11T10:00');
  for (const durationMs of [19 * MINUTE_MS, 59_000]) {
    await focus.start({ mode: 'countdown', durationMin: 25 });
    platform.clock.advance(durationMs);
    await focus.stop();
  }

  const { totalMin, sessions } = await stats.getStats('day');

  expect(totalMin).toBe(19);
  expect(sessions).toHaveLength(1);
});

test('splits a session paused over Sunday midnight between two weeks', async () => {
  const { focus, stats, platform } = await createTestServices();
  platform.clock.set('2027-01-10T23:40');
  await focus.start({ mode: 'stopwatch' });
  platform.clock.set('2027-01-10T23:50');
  await focus.pause();
  platform.clock.set('2027-01-11T00:10');
  await focus.resume();
  platform.clock.set('2027-01-11T00:30');
  await focus.stop();

  const firstWeek = await stats.getStats('week', toDay('2027-01-10'));
  const secondWeek = await stats.getStats('week', toDay('2027-01-11'));

  expect(listMinutes(firstWeek)).toEqual([0, 0, 0, 0, 0, 0, 10]);
  expect(listMinutes(secondWeek)).toEqual([20, 0, 0, 0, 0, 0, 0]);
});

test('keeps days and the streak across the end of daylight saving', async () => {
  const dates = ['2026-10-31', '2026-11-01', '2026-11-02'];
  const stats = await createStats(dates.map(date => [`${date}T23:30`, 600]));

  for (const date of dates) {
    expect(await stats.getStats('day', toDay(date))).toMatchObject({
      totalMin: 10,
      longestStreakDayCount: 3,
    });
  }
});

test('puts both occurrences of a repeated hour in one bar', async () => {
  const stats = await createStats([['2026-11-01T00:30-04:00', 3 * 3600]]);

  const day = await stats.getStats('day', toDay('2026-11-01'));

  expect(listMinutes(day).slice(0, 4)).toEqual([30, 120, 30, 0]);
});

test('loses no minute that is split between two hours', async () => {
  const stats = await createStats([['2027-01-11T09:59:30', 60]]);

  const day = await stats.getStats('day', toDay('2027-01-11'));

  expect(listMinutes(day).slice(9, 11)).toEqual([0, 1]);
});

test('has a bar for every day of a leap February', async () => {
  const stats = await createStats([['2028-02-29T09:00', 600]]);

  const month = await stats.getStats('month', toDay('2028-02-10'));

  expect(listMinutes(month)).toEqual([...Array(28).fill(0), 10]);
});

test('joins two streaks when the day between them arrives late', async () => {
  const stats = await createStats(
    ['04', '05', '07', '08', '20', '06', '05'].map(date => [
      `2027-01-${date}T09:00`,
      60,
    ]),
  );

  expect((await stats.getStats('week')).longestStreakDayCount).toBe(5);
});

test('sums labels ignoring case and accents, largest first', async () => {
  const stats = await createStats([
    ['2027-01-11T08:00', 1500, null],
    ['2027-01-11T09:00', 1200, 'etude '],
    ['2027-01-11T10:00', 600, 'Étude'],
  ]);

  const { labels } = await stats.getStats('day', toDay('2027-01-11'));

  expect(labels).toEqual([
    { label: 'Étude', focusedMin: 30 },
    { label: null, focusedMin: 25 },
  ]);
});
