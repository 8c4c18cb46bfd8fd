import { expect, test } from './support/fixtures';
import { getJournalControls } from './support/journal';

const MAX_MOUNTED_CARD_COUNT = 30;
const SCROLL_DISTANCE = 30_000;
const IDLE_INTERVAL_MS = 750;

test.describe.configure({ timeout: 300_000 });

async function openGeneratedJournal(openApp, entryCount) {
  const device = await openApp({ now: '2027-01-10T09:41:00Z' });
  await device.run(
    (preview, count) => preview.loadGeneratedJournal(count),
    entryCount,
  );
  return { device, ...getJournalControls(device.page) };
}

/** The database's query count, once it has stopped rising. */
async function getIdleQueryCount(device) {
  let previousCount;
  let queryCount = null;
  while (queryCount !== previousCount) {
    previousCount = queryCount;
    await device.page.waitForTimeout(IDLE_INTERVAL_MS);
    queryCount = await device.run(({ platform }) =>
      platform.database.getQueryCount(),
    );
  }
  return queryCount;
}

async function countQueries(openApp, entryCount) {
  const { device, cards, searchField } = await openGeneratedJournal(
    openApp,
    entryCount,
  );
  // On this day loads its rows only when it has some, so both journals get one.
  await device.run(({ services }) =>
    services.journal.saveEntry({
      title: 'Snow',
      createdAt: '2026-01-10T12:00Z',
    }),
  );
  const initialCount = await getIdleQueryCount(device);

  await device.openTab('Journal');
  await expect(cards.first()).toBeVisible();
  const openedCount = await getIdleQueryCount(device);

  await searchField.fill('s');
  await expect(cards.getByTestId('highlight').first()).toBeVisible();
  const typedCount = await getIdleQueryCount(device);

  return {
    opening: openedCount - initialCount,
    typing: typedCount - openedCount,
  };
}

test('runs no more queries with 10,000 entries than with 100', async ({
  openApp,
}) => {
  const smallCounts = await countQueries(openApp, 100);
  const largeCounts = await countQueries(openApp, 10_000);

  expect(Math.min(largeCounts.opening, largeCounts.typing)).toBeGreaterThan(0);
  expect(largeCounts.opening).toBeLessThanOrEqual(smallCounts.opening);
  expect(largeCounts.typing).toBeLessThanOrEqual(smallCounts.typing);
});

test('mounts a bounded number of rows while 10,000 entries scroll', async ({
  openApp,
}) => {
  const journal = await openGeneratedJournal(openApp, 10_000);
  await journal.device.openTab('Journal');
  await expect(journal.cards.first()).toBeVisible();
  const getScrollOffset = () =>
    journal.results.evaluate(list => list.scrollTop);
  const mountedCounts = [];

  await expect(async () => {
    await journal.scrollBy(2000);
    mountedCounts.push(await journal.cards.count());
    expect(await getScrollOffset()).toBeGreaterThan(SCROLL_DISTANCE);
  }).toPass({ intervals: [50], timeout: 120_000 });

  expect(Math.max(...mountedCounts)).toBeLessThan(MAX_MOUNTED_CARD_COUNT);
});
