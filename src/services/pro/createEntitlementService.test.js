import { createTestServices } from '../../../dev/testing/createTestServices';

const HOUR_MS = 60 * 60 * 1000;

async function launchWithProFor(durationMs) {
  const { platform, changes, entitlement } = await createTestServices();
  platform.clock.set('2027-01-10T09:41:00Z');
  jest.useFakeTimers();
  entitlement.setExpiresAt(platform.clock.now() + durationMs);
  const announcedValues = [];
  changes.subscribe(({ topic }) => {
    if (topic === 'entitlement') {
      announcedValues.push(entitlement.isPro());
    }
  });
  return { platform, entitlement, announcedValues };
}

afterEach(() => jest.useRealTimers());

test('keeps Pro until the last millisecond', async () => {
  const { platform, entitlement } = await launchWithProFor(HOUR_MS);

  platform.clock.advance(HOUR_MS - 1);
  expect(entitlement.isPro()).toBe(true);
  platform.clock.advance(1);
  expect(entitlement.isPro()).toBe(false);
});

test('announces an expiry once while the app is open', async () => {
  const { platform, announcedValues } = await launchWithProFor(5000);

  platform.clock.advance(5000);
  jest.advanceTimersByTime(HOUR_MS);

  expect(announcedValues).toEqual([false]);
});

test('announces an expiry on returning to the foreground', async () => {
  const { platform, announcedValues } = await launchWithProFor(HOUR_MS);
  await platform.appState.setState('background');

  platform.clock.advance(2 * HOUR_MS);
  await platform.appState.setState('active');

  expect(announcedValues).toEqual([false]);
});

test('announces nothing when the same expiry is set again', async () => {
  const { entitlement, announcedValues } = await launchWithProFor(HOUR_MS);

  entitlement.setExpiresAt(entitlement.getExpiresAt());

  expect(announcedValues).toEqual([]);
});
