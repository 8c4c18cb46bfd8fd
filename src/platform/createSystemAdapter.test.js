import { BackHandler, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { createSystemAdapter } from './createSystemAdapter';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

const system = createSystemAdapter();

test('opens a URL', async () => {
  await system.openUrl('https://example.com');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com');
});

test("opens the app's system settings", async () => {
  await system.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('fades the splash screen out', async () => {
  await system.hideSplash();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});

test('registers a Back handler until it is unsubscribed', () => {
  const remove = jest.fn();
  const handler = () => true;
  jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });

  system.subscribeToBack(handler)();

  expect(BackHandler.addEventListener).toHaveBeenCalledWith(
    'hardwareBackPress',
    handler,
  );
  expect(remove).toHaveBeenCalledTimes(1);
});
