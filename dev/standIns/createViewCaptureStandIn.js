import { v4 as createUuid } from 'uuid';

// The start and end markers of a JPEG: Node has no views to draw.
const createEmptyJpeg = async () => Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

/** The browser preview hands in `renderJpeg`, which draws the real view. */
export function createViewCaptureStandIn({
  files,
  renderJpeg = createEmptyJpeg,
}) {
  return {
    async captureJpeg(view, sizePx) {
      if (!view) {
        throw new Error('No view found to capture');
      }
      const path = `${files.cacheDirectory}/capture-${createUuid()}.jpg`;
      files.writeBytes(path, await renderJpeg(view, sizePx));
      return path;
    },
  };
}
