// An APP1 segment whose only EXIF tag is orientation 6 (rotate 90° clockwise).
const ROTATED_EXIF_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

export async function createRotatedJpeg(page, width, height) {
  const base64 = await page.evaluate(
    size =>
      Object.assign(document.createElement('canvas'), size)
        .toDataURL('image/jpeg')
        .split(',')[1],
    { width, height },
  );
  const jpeg = Buffer.from(base64, 'base64');
  return {
    name: 'rotated.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.concat([
      jpeg.subarray(0, 2),
      ROTATED_EXIF_SEGMENT,
      jpeg.subarray(2),
    ]),
  };
}
