import { MAX_PHOTO_SIDE_PX, PHOTO_QUALITY } from '../../src/constants/editor';

function chooseFiles({ allowsMultiple }) {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = allowsMultiple;

  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** Decoding applies the EXIF orientation, and encoding drops all metadata. */
async function reencodeImage(file) {
  const bitmap = await createImageBitmap(file);
  const longestSide = Math.max(bitmap.width, bitmap.height);
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / longestSide);
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));

  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: PHOTO_QUALITY,
  });
  return { bytes: new Uint8Array(await blob.arrayBuffer()), width, height };
}

/** Opens the browser's file dialog and resizes as the phone's picker does. */
export async function chooseImages(options) {
  const files = await chooseFiles(options);
  return Promise.all(files.map(file => reencodeImage(file).catch(() => null)));
}
