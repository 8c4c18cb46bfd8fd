import { createTestServices } from '../../../dev/testing/createTestServices';
import { ISLAND_THEME_SETTING } from '../../constants/island';

const DAY_MS = 86_400_000;
let services;
let island;

beforeEach(async () => {
  services = await createTestServices();
  ({ island } = services);
});

const grantPro = () =>
  services.entitlement.setExpiresAt(services.platform.clock.now() + DAY_MS);

test('starts with Lagoon and no name', () => {
  expect([island.getTheme().id, island.getName()]).toEqual(['lagoon', '']);
});

test('selects Sunset without Pro', () => {
  island.selectTheme('sunset');

  expect(island.getTheme().id).toBe('sunset');
});

test.each(['blossom', 'autumn', 'moonlight', 'aurora'])(
  'refuses %s without Pro',
  themeId => {
    expect(() => island.selectTheme(themeId)).toThrow('requires Pro');
  },
);

test('shows the default during a lapse and the choice again with Pro', () => {
  grantPro();
  island.selectTheme('aurora');

  services.platform.clock.advance(2 * DAY_MS);
  expect(island.getTheme().id).toBe('lagoon');

  grantPro();
  expect(island.getTheme().id).toBe('aurora');
});

test('shows the default for an unknown synced theme', () => {
  services.settings.set(ISLAND_THEME_SETTING, 'volcano');

  expect(island.getTheme().id).toBe('lagoon');
});

test('normalizes the spaces in a name', () => {
  island.setName('  Gull \n Rock ');

  expect(island.getName()).toBe('Gull Rock');
});

test('removes NUL from a name, which the server cannot store', () => {
  island.setName('Gull Rock\0');

  expect(island.getName()).toBe('Gull Rock');
});

test('refuses a name over 30 characters', () => {
  expect(() => island.setName('a'.repeat(31))).toThrow('exceeds 30');
});

test('syncs the theme and the name', () => {
  island.selectTheme('sunset');
  island.setName('Gull Rock');

  expect(services.settings.listSyncedRecords()).toMatchObject([
    { key: 'islandThemeId', value: 'sunset' },
    { key: 'islandName', value: 'Gull Rock' },
  ]);
});
