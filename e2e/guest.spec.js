import { chooseOption, downloadExport, openExport } from './support/export';
import { expect, test } from './support/fixtures';
import { getJournalControls } from './support/journal';
import {
  addPhotos,
  getButton,
  getSamplePhotoPath,
  getTitleInput,
  openNewEntry,
} from './support/writing';

/** Records every request and socket, except for the preview's own files. */
function recordNetworkUse(page) {
  const urls = [];
  page.on('websocket', socket => urls.push(socket.url()));
  page.context().on('request', request => {
    const url = request.url();
    const isPreviewFile =
      request.method() === 'GET' && url.startsWith(process.env.PREVIEW_URL);
    if (!isPreviewFile && !/^(blob|data):/.test(url)) {
      urls.push(url);
    }
  });
  return urls;
}

test('a guest’s whole journey makes no network request', async ({
  openApp,
  page,
}) => {
  const urls = recordNetworkUse(page);
  const app = await openApp({ showsWelcome: true });

  await test.step('welcome and plant', async () => {
    await getButton(page, 'Get started').click();
    await getButton(page, 'Plant your first seed').click();
    await chooseOption(page, 'Sunflower');
    await getButton(page, 'Plant sunflower').click();
    await expect(getButton(page, 'Sunflower, Sprout')).toBeVisible();
  });

  await test.step('write and search', async () => {
    await openNewEntry(app);
    await getTitleInput(page).fill('Low tide');
    await addPhotos(page, getSamplePhotoPath('tide-pools'));
    await getButton(page, 'Done').click();
    const { searchField, results } = getJournalControls(page);
    await searchField.fill('tide');
    await expect(results.getByTestId('highlight')).toHaveText('tide');
    await searchField.blur();
  });

  await test.step('focus', async () => {
    await app.openTab('Focus');
    await getButton(page, 'Start').click();
    await expect(getButton(page, 'Pause')).toBeVisible();
    await app.advanceClock(25 * 60_000);
    await getButton(page, 'Done').click();
  });

  await test.step('export', async () => {
    await openExport(app);
    expect((await downloadExport(page)).name).toMatch(/\.zip$/);
    await getButton(page, 'Done').click();
  });

  await test.step('Paywall', async () => {
    await chooseOption(page, 'Styled PDF');
    await expect(page.getByRole('radio', { name: /Annual/ })).toBeVisible();
  });

  await test.step('reconnect, resume and restart', async () => {
    await app.setOnline(false);
    await app.setOnline(true);
    await app.setAppState('background');
    await app.setAppState('active');
    await app.restart();
    await app.openTab('Journal');
  });

  expect(urls).toEqual([]);

  // Control: the recorder does see a request made through the app's network.
  await app.run(({ platform }) =>
    platform.network.fetch(`${location.origin}/probe`, { method: 'POST' }),
  );
  expect(urls).toEqual([`${process.env.PREVIEW_URL}probe`]);
});
