import { screen, userEvent } from '@testing-library/react-native';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { renderApp } from '../../../dev/testing/renderApp';
import { WELCOME_SEEN_SETTING } from '../../constants/onboarding';

const pressButton = async name =>
  userEvent.press(await screen.findByRole('button', { name }));

test('leads from Welcome to planting the first seed', async () => {
  const services = await createTestServices();
  await renderApp(services, { showsWelcome: true });

  await pressButton('Get started');
  await pressButton('Plant your first seed');
  await pressButton('Plant coconut palm');

  expect(
    await screen.findByRole('button', { name: 'Coconut palm, Sprout' }),
  ).toBeOnTheScreen();
  expect(services.settings.get(WELCOME_SEEN_SETTING)).toBe(true);
});

test('shows the progress of a tapped plant', async () => {
  const services = await createTestServices();
  await services.garden.plantSeed({ speciesId: 'agave' });
  await renderApp(services);

  await pressButton('Agave, Sprout');

  expect(
    screen.getByText('30 min more of focus and it becomes a seedling.'),
  ).toBeOnTheScreen();
});

test('previews a Pro theme without selecting it', async () => {
  const services = await createTestServices();
  await renderApp(services);

  await pressButton('Themes');
  await userEvent.press(screen.getByRole('radio', { name: /Aurora/ }));

  expect(
    screen.getByRole('button', { name: 'Unlock with Pro' }),
  ).toBeOnTheScreen();
  expect(services.island.getSelectedTheme().id).toBe('lagoon');
});
