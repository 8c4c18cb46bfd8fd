import { createImageDataUri } from '../../src/domain/export/book/imageSource';
import { addPageRules } from '../../src/domain/export/book/styles';

/**
 * A page cannot print itself to a file, so the "PDF" holds the printable HTML.
 * The PdfViewer stand-in paginates it, and e2e/book.spec.js prints it.
 */
export function createPdfStandIn({ files }) {
  return {
    getImageSource: async path =>
      createImageDataUri(path, await files.readBase64(path)),
    printHtml: ({ html, palette, path }) =>
      files.writeText(path, addPageRules(html, palette)),
    // This stand-in writes only to `path`.
    removeTemporaryFiles: async () => {},
  };
}
