import { screen, userEvent } from '@testing-library/react-native';
import { createTestServices } from '../dev/testing/createTestServices';
import { renderApp } from '../dev/testing/renderApp';
import { AppError } from './domain/AppError';

async function renderFailedLaunch(error) {
  const services = await createTestServices();
  const loadServices = jest
    .fn()
    .mockRejectedValueOnce(error)
    .mockResolvedValue(services);
  await renderApp(services, { loadServices });
}

test('opens on the Island tab', async () => {
  await renderApp(await createTestServices());

  expect(await screen.findByRole('tab', { name: 'Island' })).toBeSelected();
});

test('explains a database from a newer version', async () => {
  await renderFailedLaunch(new AppError('databaseTooNew', 'version 99'));

  expect(await screen.findByText(/newer version of Tideleaf/)).toBeVisible();
});

test('launches on Retry after a failed migration', async () => {
  await renderFailedLaunch(new AppError('migrationFailed', 'version 1 to 2'));

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('tab', { name: 'Journal' })).toBeVisible();
});
