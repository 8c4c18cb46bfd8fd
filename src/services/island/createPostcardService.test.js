import { createTestServices } from '../../../dev/testing/createTestServices';

let platform;
let postcards;

beforeEach(async () => {
  ({ platform, postcards } = await createTestServices());
  platform.clock.set('2027-01-10T15:00:00Z');
});

const createPostcard = (caption = 'Hello') =>
  postcards.createPostcard({ view: {}, caption });
const listFiles = () => platform.files.listDirectory('/documents/postcards');

test('lists postcards newest first', async () => {
  await createPostcard('First');
  await createPostcard('Second');

  expect(await postcards.listPostcards()).toMatchObject([
    { caption: 'Second', width: 1500 },
    { caption: 'First' },
  ]);
});

test('refuses a caption over 120 characters', async () => {
  await expect(createPostcard('a'.repeat(121))).rejects.toMatchObject({
    code: 'captionTooLong',
  });
});

test('finds the image after the documents directory moves', async () => {
  const { id } = await createPostcard();

  platform.files.moveDocumentsDirectory('/moved');

  const { path } = await postcards.getPostcard(id);
  expect(await platform.files.exists(path)).toBe(true);
});

test('shares a JPEG named after its date', async () => {
  await postcards.sharePostcard(await createPostcard());

  expect(platform.share.sharedItems).toMatchObject([
    { name: 'tideleaf-postcard-2027-01-10.jpg', mimeType: 'image/jpeg' },
  ]);
});

test('keeps the postcard when the photo library is denied', async () => {
  platform.photoLibrary.setPermissionAnswer('denied');

  await expect(
    postcards.saveToPhotoLibrary(await createPostcard()),
  ).rejects.toMatchObject({ code: 'photoSaveDenied' });
  expect(await postcards.listPostcards()).toHaveLength(1);
});

test('leaves no file when the row cannot be stored', async () => {
  const { moveFile } = platform.files;
  jest
    .spyOn(platform.files, 'moveFile')
    .mockImplementation(async (...paths) => {
      await moveFile(...paths);
      platform.disk.isFull = true;
    });

  await expect(createPostcard()).rejects.toThrow('disk is full');
  expect(await listFiles()).toEqual([]);
});

test('deletes the row and the file', async () => {
  const { id } = await createPostcard();

  await postcards.deletePostcard(id);

  expect(await postcards.getPostcard(id)).toBeNull();
  expect(await listFiles()).toEqual([]);
});
