// A web view prints a whole document in memory, and Android's converter times
// out after 30 s, so a large book is printed as several volumes.
const VOLUME_LIMITS = {
  entryCount: 250,
  textLength: 500_000,
  photoBytes: 40 * 1024 * 1024,
};

export const createVolume = () => ({
  entries: [],
  size: { entryCount: 0, textLength: 0, photoBytes: 0 },
});

/** An empty volume accepts any entry, because an entry is never split. */
export function hasCapacity({ entries, size }, entrySize) {
  return (
    entries.length === 0 ||
    Object.entries(VOLUME_LIMITS).every(
      ([name, limit]) => size[name] + entrySize[name] <= limit,
    )
  );
}

export function addEntry(volume, entry, entrySize) {
  volume.entries.push(entry);
  for (const name of Object.keys(VOLUME_LIMITS)) {
    volume.size[name] += entrySize[name];
  }
}
