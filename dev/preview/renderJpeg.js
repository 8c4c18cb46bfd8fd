import { toCanvas } from 'html-to-image';

/** Draws a DOM element as the bytes of a JPEG of `width` × `height` pixels. */
export async function renderJpeg(element, { width, height }) {
  const canvas = await toCanvas(element, {
    canvasWidth: width,
    canvasHeight: height,
    pixelRatio: 1,
    // Shapes are styled by their attributes; copying their CSS takes seconds.
    stylePropertiesForNode: node => (node.ownerSVGElement ? [] : undefined),
  });
  const blob = await new Promise(resolve =>
    canvas.toBlob(resolve, 'image/jpeg', 0.92),
  );
  return new Uint8Array(await blob.arrayBuffer());
}
