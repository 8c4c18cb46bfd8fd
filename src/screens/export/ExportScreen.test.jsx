import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../dev/testing/createTestServices';
import {
  importTestPhoto,
  saveTitledEntries,
} from '../../../dev/testing/journalFixtures';
import { renderApp } from '../../../dev/testing/renderApp';

let services;
let platform;

beforeEach(async () => {
  services = await createTestServices();
  platform = services.platform;
});

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function openExport(fieldsByTitle = { Tide: {}, Moon: {} }) {
  await saveTitledEntries(services.journal, fieldsByTitle);
  await renderApp(services);
  await pressControl('tab', 'Settings');
  await pressControl('button', /^Export/);
}

const submit = () => pressControl('button', /^Export \d+ entr/);
const waitForResult = () => screen.findByText('Your export is ready');
const listSharedTypes = () =>
  platform.share.sharedItems.map(item => item.mimeType);

/** Suspends the export at packing, and returns the function that resumes it. */
function suspendPacking() {
  const { zipDirectory } = platform.archive;
  let resume;
  const resumed = new Promise(resolve => (resume = resolve));
  platform.archive.zipDirectory = options =>
    resumed.then(() => zipDirectory(options));
  return () => act(async () => resume());
}

test('an empty journal offers to write', async () => {
  await openExport({});

  expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
});

test('an empty range cannot be exported', async () => {
  await openExport();

  await pressControl('radio', 'Favourites');

  expect(
    await screen.findByRole('button', { name: 'Nothing to export' }),
  ).toBeDisabled();
});

test('opens the share sheet when the export finishes', async () => {
  await openExport();

  await submit();
  await waitForResult();

  expect(listSharedTypes()).toEqual(['application/zip']);
});

test('opens no share sheet over the Lock Gate', async () => {
  await services.lock.setPin('1234');
  const resumePacking = suspendPacking();
  await openExport();
  await submit();
  await act(async () => {
    await platform.appState.setState('background');
    platform.clock.advance(120_000);
    await platform.appState.setState('active');
  });

  await resumePacking();
  await screen.findByText('Your export is ready', {
    includeHiddenElements: true,
  });

  expect(listSharedTypes()).toEqual([]);
});

test('Cancel returns to the options and shares nothing', async () => {
  const resumePacking = suspendPacking();
  await openExport();
  await submit();

  await pressControl('button', 'Cancel');
  await resumePacking();

  expect(await screen.findByText('What to include')).toBeOnTheScreen();
  expect(listSharedTypes()).toEqual([]);
});

test('Retry repeats a failed export', async () => {
  await openExport();
  platform.disk.isFull = true;
  await submit();
  await screen.findByText(/out of space/);
  platform.disk.isFull = false;

  await pressControl('button', 'Retry');

  expect(await waitForResult()).toBeOnTheScreen();
});

test('reports a missing photo before sharing', async () => {
  const photo = await importTestPhoto(services);
  await openExport({ Tide: { photoIds: [photo.id] } });
  await platform.files.remove(services.journal.getPhotoPath(photo));

  await submit();

  expect(
    await screen.findByText(/1 photo couldn’t be found.*“Tide”/),
  ).toBeOnTheScreen();
  expect(listSharedTypes()).toEqual([]);
});

test.each([
  [500, 'Your export is ready'],
  [501, 'This is a big export'],
])('with %i photos it shows "%s"', async (photoCount, expectedText) => {
  services.journal.countPhotos = async () => photoCount;
  await openExport();

  await submit();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('Styled PDF opens the Paywall without Pro', async () => {
  await openExport();

  await pressControl('radio', /Styled PDF/);

  expect(await screen.findByText('Styled PDF exports')).toBeOnTheScreen();
});

test('Styled PDF is previewed, then shared', async () => {
  services.entitlement.setExpiresAt(platform.clock.now() + 3_600_000);
  await openExport();
  await pressControl('radio', /Styled PDF/);
  await pressControl('radio', 'Botanical');
  await submit();

  await pressControl('button', 'Share PDF');
  await act(async () => {});

  expect(listSharedTypes()).toEqual(['application/pdf']);
});
