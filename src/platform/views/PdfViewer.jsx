import Pdf from 'react-native-pdf';
import { usePlatform } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';

/**
 * Shows the PDF at `path`, one page at a time. `ref.setPage(pageNumber)` turns
 * to a page, and `onPageChange` gets `{ pageNumber, pageCount }`, counted from 1.
 */
export function PdfViewer({ ref, path, label, onPageChange, onError }) {
  const { files } = usePlatform();
  const { colors } = useTheme();

  return (
    <Pdf
      ref={ref}
      source={{ uri: files.getUri(path) }}
      accessibilityLabel={label}
      horizontal
      enablePaging
      style={{ flex: 1, backgroundColor: colors.surfaceMuted }}
      onLoadComplete={pageCount => onPageChange({ pageNumber: 1, pageCount })}
      onPageChanged={(pageNumber, pageCount) =>
        onPageChange({ pageNumber, pageCount })
      }
      onError={onError}
    />
  );
}
