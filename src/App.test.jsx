import { render, screen, userEvent } from '@testing-library/react-native';
import { STAND_IN_VIEWS } from '../dev/standIns/views';
import { createTestServices } from '../dev/testing/createTestServices';
import { renderApp } from '../dev/testing/renderApp';
import { App } from './App';
import { AppError } from './domain/AppError';

async function renderFailedLaunch(error) {
  const services = await createTestServices();
  const platform = { ...services.platform, views: STAND_IN_VIEWS };
  const loadServices = jest
    .fn()
    .mockRejectedValueOnce(error)
    .mockResolvedValue(services);
  render(<App platform={platform} loadServices={loadServices} />);
  return { loadServices };
}

test('opens on the Island tab', async () => {
  renderApp(await createTestServices());

  expect(await screen.findByRole('tab', { name: 'Island' })).toBeSelected();
});

test('explains a database from a newer version', async () => {
  await renderFailedLaunch(new AppError('databaseTooNew', 'version 99'));

  expect(await screen.findByText(/newer version of Tideleaf/)).toBeVisible();
});

test('launches on Retry after a failed migration', async () => {
  await renderFailedLaunch(new AppError('migrationFailed', 'version 1 to 2'));

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(screen.queryByText('Tideleaf couldn’t open')).toBeNull();
});
