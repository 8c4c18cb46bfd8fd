import { createTestPlatform } from '../../dev/createTestPlatform';
import { createTestServices } from '../../dev/testing/createTestServices';

const VOLUME = { key: 'testVolume', defaultValue: 5, isSynced: true };
const DEVICE_FLAG = { key: 'testFlag', defaultValue: false };

test('returns the default of a setting that was never set', async () => {
  const { settings } = await createTestServices();

  expect(settings.get(VOLUME)).toBe(5);
});

test('keeps a value across a restart', async () => {
  const platform = await createTestPlatform();
  const firstLaunch = await createTestServices(platform);
  firstLaunch.settings.set(VOLUME, 0);
  await firstLaunch.dispose();

  const { settings } = await createTestServices(platform);

  expect(settings.get(VOLUME)).toBe(0);
});

test('lists only settings declared as synced', async () => {
  const { settings } = await createTestServices();

  settings.set(VOLUME, 7);
  settings.set(DEVICE_FLAG, true);

  expect(settings.listSyncedRecords()).toMatchObject([
    { key: 'testVolume', value: 7, syncState: 'pending' },
  ]);
});

test('advances updatedAt when the clock was set back', async () => {
  const { settings, platform } = await createTestServices();
  platform.clock.set(5000);
  settings.set(VOLUME, 1);

  platform.clock.set(1000);
  settings.set(VOLUME, 2);

  expect(settings.listSyncedRecords()[0].updatedAt).toBe(5001);
});
