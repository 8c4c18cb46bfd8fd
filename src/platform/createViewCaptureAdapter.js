import { captureRef } from 'react-native-view-shot';

export function createViewCaptureAdapter() {
  return {
    /** Resolves to the path of a temporary JPEG of `width` × `height` pixels. */
    async captureJpeg(view, { width, height }) {
      const uri = await captureRef(view, {
        format: 'jpg',
        quality: 0.92,
        width,
        height,
        sizeUnit: 'px',
      });
      // Android returns a file URI and iOS a path.
      return uri.replace(/^file:\/\//, '');
    },
  };
}
