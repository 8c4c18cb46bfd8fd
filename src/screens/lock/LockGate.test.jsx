import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { renderApp } from '../../../dev/testing/renderApp';
import { restartServices } from '../../../dev/testing/restartServices';

async function launchLocked() {
  const services = await createTestServices();
  await services.lock.setPin('2468');
  return restartServices(services, 0);
}

test('mounts nothing of the app at a locked launch', async () => {
  await renderApp(await launchLocked());

  await screen.findByText('Welcome back');

  expect(
    screen.getByTestId('lock-content', { includeHiddenElements: true }),
  ).toBeEmptyElement();
});

test('opens on recognised biometrics without a tap', async () => {
  const services = await launchLocked();
  services.platform.biometrics.setOptions({ isRecognized: true });

  await renderApp(services);

  expect(await screen.findByRole('tab', { name: 'Island' })).toBeVisible();
});

test('opens on the right PIN', async () => {
  await renderApp(await launchLocked());

  for (const digit of '2468') {
    fireEvent.press(await screen.findByRole('button', { name: digit }));
  }

  expect(await screen.findByRole('tab', { name: 'Island' })).toBeVisible();
});

test('leaves the app on Back and stays locked', async () => {
  const services = await launchLocked();
  const { appState, system } = services.platform;
  await renderApp(services);
  await screen.findByText('Welcome back');

  await act(async () => system.pressBack());

  expect(appState.getState()).toBe('background');
  expect(services.lock.getState()).toBe('locked');
});

test('offers only the passcode route on a restored phone', async () => {
  const services = await launchLocked();
  await services.platform.secureStorage.remove('pin');

  await renderApp(services);

  expect(
    await screen.findByRole('button', { name: 'Confirm it’s me' }),
  ).toBeVisible();
  expect(services.platform.biometrics.prompts).toEqual([]);
});
