import { createTestServices } from '../../../dev/testing/createTestServices';
import {
  importTestPhoto,
  saveTitledEntries,
} from '../../../dev/testing/journalFixtures';
import { restartServices } from '../../../dev/testing/restartServices';

const HOUR_MS = 3_600_000;
const FORMATS = ['markdown', 'text', 'pdf'];

let services;
let files;
let photoPaths;

beforeEach(async () => {
  services = await createTestServices();
  files = services.platform.files;
  services.entitlement.setExpiresAt(services.platform.clock.now() + HOUR_MS);
  const photos = [
    await importTestPhoto(services),
    await importTestPhoto(services),
  ];
  photoPaths = photos.map(services.journal.getPhotoPath);
  await saveTitledEntries(services.journal, {
    Tide: { photoIds: photos.map(photo => photo.id) },
    Moon: {},
  });
});

const createExport = (format, options) =>
  services.exporter.createExport(
    { format, range: { type: 'all' }, styleId: 'seaside' },
    options,
  );
const listTemporaryPaths = () => files.listDescendants('/cache/exports');
const waitForCleanup = () => new Promise(resolve => setTimeout(resolve));

async function restart(downtimeMs) {
  services = await restartServices(services, downtimeMs);
  await waitForCleanup();
}

test('counts the entries and photos of a range', async () => {
  expect(await services.exporter.countRange({ type: 'all' })).toEqual({
    entryCount: 2,
    photoCount: 2,
  });
});

test('refuses a styled PDF without Pro', async () => {
  services.entitlement.setExpiresAt(null);

  await expect(createExport('pdf')).rejects.toMatchObject({
    code: 'exportProRequired',
  });
});

test('refuses an empty range', async () => {
  const request = { format: 'text', range: { type: 'favorites' } };

  await expect(services.exporter.createExport(request)).rejects.toMatchObject({
    code: 'exportEmpty',
  });
});

test('reports progress for each entry, then for packing', async () => {
  const steps = [];

  await createExport('markdown', {
    onProgress: step => steps.push(`${step.phase} ${step.phaseFraction}`),
  });

  expect(steps).toEqual(['writing 0.5', 'writing 1', 'packing 0', 'packing 1']);
});

describe('a missing photo', () => {
  test.each(['markdown', 'pdf'])('is reported by %s', async format => {
    await files.remove(photoPaths[0]);

    expect(await createExport(format)).toMatchObject({
      entryCount: 2,
      photoCount: 1,
      missingPhotoCount: 1,
      incompleteEntries: [{ title: 'Tide' }],
    });
  });

  test('is counted separately when it is only on the server', async () => {
    const { listFullEntries } = services.journal;
    services.journal.listFullEntries = async (...parameters) => {
      const page = await listFullEntries(...parameters);
      page.entries[0].photos[0].state = 'remote';
      return page;
    };

    expect(await createExport('markdown')).toMatchObject({
      missingPhotoCount: 0,
      remotePhotoCount: 1,
    });
  });

  test('is reported when it disappears during the export', async () => {
    const { copyFile } = files;
    files.copyFile = async (sourcePath, targetPath) => {
      await files.remove(photoPaths[1]);
      await copyFile(sourcePath, targetPath);
    };

    expect((await createExport('markdown')).missingPhotoCount).toBe(1);
  });
});

describe('temporary files', () => {
  test.each(FORMATS)('are removed when %s is cancelled', async format => {
    const controller = new AbortController();
    const options = {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    };

    await expect(createExport(format, options)).rejects.toMatchObject({
      code: 'exportCancelled',
    });
    expect(listTemporaryPaths()).toEqual([]);
  });

  test.each(FORMATS)('are removed when %s fills the disk', async format => {
    const onProgress = () => (services.platform.disk.isFull = true);

    await expect(createExport(format, { onProgress })).rejects.toThrow(
      'ENOSPC',
    );
    expect(listTemporaryPaths()).toEqual([]);
  });

  test('are reduced to the zip once it is packed', async () => {
    const { id, path } = await createExport('markdown');

    expect(listTemporaryPaths()).toEqual([`/cache/exports/${id}`, path]);
  });

  test('stay while the result is in use', async () => {
    const { path } = await createExport('text');

    await services.platform.appState.setState('active');
    await waitForCleanup();

    expect(await files.exists(path)).toBe(true);
  });

  test('are removed when an unshared result is discarded', async () => {
    await services.exporter.discardExport(await createExport('text'));

    expect(listTemporaryPaths()).toEqual([]);
  });

  test('are removed at the launch after a kill', async () => {
    await createExport('markdown');

    await restart();

    expect(listTemporaryPaths()).toEqual([]);
  });

  test.each([
    [23, true],
    [25, false],
  ])('%i hours after sharing, the file exists: %s', async (hours, exists) => {
    const result = await createExport('markdown');
    await services.exporter.shareExport(result);
    await services.exporter.discardExport(result);

    await restart(hours * HOUR_MS);

    expect(await files.exists(result.path)).toBe(exists);
  });
});

test('refuses to share a file that the system has removed', async () => {
  const result = await createExport('text');
  await files.remove('/cache/exports');

  await expect(services.exporter.shareExport(result)).rejects.toMatchObject({
    code: 'exportExpired',
  });
});
