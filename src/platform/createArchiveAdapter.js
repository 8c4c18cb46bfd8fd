import { BEST_SPEED, subscribe, zip } from 'react-native-zip-archive';

export function createArchiveAdapter() {
  return {
    /** Zips the contents of `sourceDirectory`, without the directory itself. */
    async zipDirectory({ sourceDirectory, path, signal, onProgress }) {
      const subscription = subscribe(({ progress }) => onProgress(progress));
      try {
        // Most bytes are JPEG, which a higher level does not shrink.
        await zip(sourceDirectory, path, {
          compressionLevel: BEST_SPEED,
          signal,
        });
      } finally {
        subscription.remove();
      }
    },
  };
}
