import { createTestServices } from '../../../dev/testing/createTestServices';
import { ISLAND_NAME_SETTING } from '../../constants/island';
import { LOCK_ENABLED_SETTING } from '../../constants/lock';
import { createSettingStore } from './createSettingStore';

function receiveSetting({ settings }, id, payload) {
  const changes = [{ id, payload, updatedAt: 1, version: 1 }];
  createSettingStore(settings).planResponse({ pushes: [], changes });
}

test('adopts a received island name', async () => {
  const services = await createTestServices();

  receiveSetting(services, ISLAND_NAME_SETTING.key, { value: 'Gull Rock' });

  expect(services.island.getName()).toBe('Gull Rock');
});

test('a received record does not turn the lock off', async () => {
  const services = await createTestServices();
  await services.lock.setPin('2468');

  receiveSetting(services, LOCK_ENABLED_SETTING.key, { value: false });

  expect(services.settings.get(LOCK_ENABLED_SETTING)).toBe(true);
});

test.each([null, { value: null }, { value: 7 }])(
  'skips the island name payload %j',
  async payload => {
    const services = await createTestServices();

    receiveSetting(services, ISLAND_NAME_SETTING.key, payload);

    expect(services.island.getName()).toBe('');
  },
);
