import { screen, userEvent } from '@testing-library/react-native';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { renderApp } from '../../../dev/testing/renderApp';

const pressButton = async name =>
  userEvent.press(await screen.findByRole('button', { name }));

async function renderPostcardScreen() {
  const services = await createTestServices();
  await renderApp(services);
  await pressButton('Postcard');
  return services;
}

test('keeps one postcard after both Save and Share', async () => {
  const { platform, postcards } = await renderPostcardScreen();

  await pressButton('Save');
  await screen.findByText('Saved to your photos.');
  await pressButton('Share');
  await pressButton('Your postcards');
  await pressButton(/Greetings from my island/);

  expect(await postcards.listPostcards()).toHaveLength(1);
  expect(platform.photoLibrary.savedImages).toHaveLength(1);
  expect(platform.share.sharedItems).toHaveLength(1);
});

test('links to Settings when the photo library is denied', async () => {
  const { platform } = await renderPostcardScreen();
  platform.photoLibrary.setPermissionAnswer('denied');

  await pressButton('Save');
  await pressButton('Open Settings');

  expect(platform.system.openedUrls).toEqual(['app-settings:']);
});
