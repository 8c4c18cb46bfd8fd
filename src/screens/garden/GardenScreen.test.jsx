import { addFocus } from '../../../dev/testing/addFocus';
import { screen, userEvent } from '@testing-library/react-native';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { renderApp } from '../../../dev/testing/renderApp';

const pressButton = async name =>
  userEvent.press(await screen.findByRole('button', { name }));

async function renderGardenWithGrownAgave() {
  const services = await createTestServices();
  services.platform.clock.set('2027-01-10T14:00:00Z');
  await services.garden.plantSeed({ speciesId: 'agave' });
  await addFocus(services, 300 * 60);
  await renderApp(services);
  await userEvent.press(screen.getByRole('tab', { name: 'Garden' }));
}

test('moves a plant with two taps', async () => {
  await renderGardenWithGrownAgave();
  await pressButton('Arrange');

  await userEvent.press(screen.getByRole('checkbox', { name: /^Spot 1:/ }));
  await userEvent.press(screen.getByRole('checkbox', { name: /^Spot 8:/ }));

  expect(
    await screen.findByRole('checkbox', { name: 'Spot 8: Agave, Fully grown' }),
  ).toBeOnTheScreen();
});

test('shows when a species was collected', async () => {
  await renderGardenWithGrownAgave();

  await pressButton('Agave, collected');

  expect(
    await screen.findByText('Collected 10 January 2027'),
  ).toBeOnTheScreen();
});
