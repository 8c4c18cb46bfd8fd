import { fireEvent, render, screen } from '@testing-library/react-native';
import { PdfViewer } from './PdfViewer';

jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('../../context/ThemeContext', () => ({
  useTheme: () => ({ colors: {} }),
}));
jest.mock('../../context/ServicesContext', () => ({
  usePlatform: () => ({ files: { getUri: path => `file://${path}` } }),
}));

function renderViewer(props) {
  render(<PdfViewer path="/cache/a.pdf" label="Pages" {...props} />);
  return screen.getByLabelText('Pages');
}

test('opens the file by its URI', () => {
  expect(renderViewer()).toHaveProp('source', { uri: 'file:///cache/a.pdf' });
});

test('reports the page on load and after a swipe', () => {
  const onPageChange = jest.fn();
  const viewer = renderViewer({ onPageChange });

  fireEvent(viewer, 'loadComplete', 9, '/cache/a.pdf');
  fireEvent(viewer, 'pageChanged', 2, 9);

  expect(onPageChange.mock.calls).toEqual([
    [{ pageNumber: 1, pageCount: 9 }],
    [{ pageNumber: 2, pageCount: 9 }],
  ]);
});
