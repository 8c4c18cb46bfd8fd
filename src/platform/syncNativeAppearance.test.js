import { Appearance } from 'react-native';
import { createTestServices } from '../../dev/testing/createTestServices';
import { APPEARANCE_SETTING } from '../constants/theme';
import { syncNativeAppearance } from './syncNativeAppearance';

let services;

beforeEach(async () => {
  jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});
  services = await createTestServices();
  services.settings.set(APPEARANCE_SETTING, 'dark');
  syncNativeAppearance(services);
});

test('applies the stored appearance at launch', () => {
  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('removes the override when the setting returns to system', () => {
  services.settings.set(APPEARANCE_SETTING, 'system');

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith('unspecified');
});
