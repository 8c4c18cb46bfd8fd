const PHOTO_URLS = import.meta.glob('../sampleJournal/photos/*.jpg', {
  eager: true,
  query: '?url',
  import: 'default',
});

export async function readSamplePhoto(fileName) {
  const response = await fetch(
    PHOTO_URLS[`../sampleJournal/photos/${fileName}`],
  );
  return new Uint8Array(await response.arrayBuffer());
}
