import { strFromU8 } from 'fflate';
import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import { PDF_PAGE } from '../../../src/constants/export';
import { usePlatform } from '../../../src/context/ServicesContext';

const PIXELS_PER_POINT = 4 / 3;
const PAGE_WIDTH = PDF_PAGE.width * PIXELS_PER_POINT;
const PAGE_HEIGHT = PDF_PAGE.height * PIXELS_PER_POINT;

// Each CSS column is one page.
const PAGINATION_CSS = `
  html { overflow: hidden; background: var(--paper); }
  body { height: 100vh; padding: ${PDF_PAGE.margin}pt; columns: 100vw auto; column-gap: ${PDF_PAGE.margin * 2}pt; column-fill: auto; }
  .cover { break-after: column; }`;

function readPaginatedHtml(files, path) {
  try {
    const html = strFromU8(files.readBytes(path));
    return { html: html.replace('</style>', `${PAGINATION_CSS}</style>`) };
  } catch (error) {
    return { error };
  }
}

/** Shows the HTML that the pdf stand-in wrote, one page at a time. */
export function PdfViewer({ ref, path, label, onPageChange, onError }) {
  const { files } = usePlatform();
  const frameRef = useRef(null);
  const pageCountRef = useRef(0);
  const [scale, setScale] = useState(0);
  const { html, error } = useMemo(
    () => readPaginatedHtml(files, path),
    [files, path],
  );

  useEffect(() => {
    if (error) {
      onError(error);
    }
  }, [error, onError]);

  function setPage(pageNumber) {
    const { body } = frameRef.current.contentDocument;
    body.style.translate = `${(1 - pageNumber) * PAGE_WIDTH}px`;
    onPageChange({ pageNumber, pageCount: pageCountRef.current });
  }

  function countPages() {
    const { body } = frameRef.current.contentDocument;
    pageCountRef.current = Math.round(body.scrollWidth / PAGE_WIDTH);
    setPage(1);
  }

  useImperativeHandle(ref, () => ({ setPage }));

  return (
    <View
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(
          Math.min(layout.width / PAGE_WIDTH, layout.height / PAGE_HEIGHT),
        )
      }
    >
      <iframe
        ref={frameRef}
        title={label}
        srcDoc={html}
        onLoad={countPages}
        style={{
          position: 'absolute',
          top: '50%',
          left: '50%',
          width: PAGE_WIDTH,
          height: PAGE_HEIGHT,
          transform: `translate(-50%, -50%) scale(${scale})`,
        }}
      />
    </View>
  );
}
