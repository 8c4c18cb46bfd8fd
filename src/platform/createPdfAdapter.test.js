import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { createTestPlatform } from '../../dev/createTestPlatform';
import { createPdfAdapter } from './createPdfAdapter';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  TemporaryDirectoryPath: '/tmp',
}));

const HTML = '<style></style><p>Sea</p>';

let files;
let pdf;

beforeEach(async () => {
  ({ files } = await createTestPlatform());
  pdf = createPdfAdapter({ files });
  await files.makeDirectory('/tmp');
  generatePDF.mockImplementation(async ({ fileName }) => {
    const filePath = `/tmp/${fileName}4711.pdf`;
    await files.writeText(filePath, '%PDF');
    return { filePath, numberOfPages: '1', base64: '' };
  });
});

const printTo = path =>
  pdf.printHtml({ html: HTML, palette: { paper: '#EAF5F9' }, path });

test('prints A5 with margins and color as the platform reads them', async () => {
  await printTo('/cache/book.pdf');

  expect(generatePDF).toHaveBeenLastCalledWith({
    fileName: 'tideleaf-print',
    width: 420,
    height: 595,
    ...Platform.select({
      ios: {
        html: HTML,
        padding: 44,
        bgColor: '#EAF5F9',
        shouldPrintBackgrounds: true,
      },
      android: {
        html: expect.stringContaining('margin: 44pt; background: #EAF5F9'),
        baseURL: 'file:///',
      },
    }),
  });
});

test('moves the PDF out of the temporary directory', async () => {
  await printTo('/cache/book.pdf');

  expect(await files.exists('/cache/book.pdf')).toBe(true);
  expect(await files.listDirectory('/tmp')).toEqual([]);
});

test('gives photos a source that the web view can read', async () => {
  await files.writeText('/documents/a.jpg', 'abc');

  expect(await pdf.getImageSource('/documents/a.jpg')).toBe(
    Platform.select({
      ios: 'data:image/jpeg;base64,YWJj',
      android: 'file:///documents/a.jpg',
    }),
  );
});

test('removes only its own temporary files', async () => {
  await files.writeText('/tmp/tideleaf-print4711.pdf', '%PDF');
  await files.writeText('/tmp/picked.jpg', 'abc');

  await pdf.removeTemporaryFiles();

  expect(await files.listDirectory('/tmp')).toEqual(['picked.jpg']);
});
