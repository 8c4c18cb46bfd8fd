import { TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { PDF_PAGE } from '../constants/export';
import { createImageDataUri } from '../domain/export/book/imageSource';
import { addPageRules } from '../domain/export/book/styles';

// The library writes to the temporary directory; Android appends random digits.
const TEMPORARY_FILE_STEM = 'tideleaf-print';

/** Android ignores the padding and color options, and iOS ignores `baseURL`. */
function getPlatformOptions(html, palette) {
  return Platform.OS === 'android'
    ? { html: addPageRules(html, palette), baseURL: 'file:///' }
    : {
        html,
        padding: PDF_PAGE.margin,
        bgColor: palette.paper,
        shouldPrintBackgrounds: true,
      };
}

export function createPdfAdapter({ files }) {
  return {
    /** The iOS web view can read no file outside the app bundle. */
    getImageSource: async path =>
      Platform.OS === 'android'
        ? files.getUri(path)
        : createImageDataUri(path, await files.readBase64(path)),

    async printHtml({ html, palette, path }) {
      const { filePath } = await generatePDF({
        ...getPlatformOptions(html, palette),
        fileName: TEMPORARY_FILE_STEM,
        width: PDF_PAGE.width,
        height: PDF_PAGE.height,
      });
      await files.moveFile(filePath, path);
    },

    /** Removes what a failed or killed print left behind. */
    async removeTemporaryFiles() {
      for (const name of await files.listDirectory(TemporaryDirectoryPath)) {
        if (name.startsWith(TEMPORARY_FILE_STEM)) {
          await files.remove(`${TemporaryDirectoryPath}/${name}`);
        }
      }
    },
  };
}
