import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { createStandIns } from '../standIns/createStandIns';
import { STAND_IN_VIEWS } from '../standIns/views';
import { chooseImages } from './chooseImages';
import { renderJpeg } from './renderJpeg';
import { signInBrowser, storeAccountStorage } from './accountHost';

const objectUrlsByBytes = new WeakMap();

function createUri(_path, bytes) {
  if (!bytes) {
    // An image that fails to load, as a missing file does on a phone.
    return 'data:image/jpeg;base64,';
  }
  if (!objectUrlsByBytes.has(bytes)) {
    objectUrlsByBytes.set(bytes, URL.createObjectURL(new Blob([bytes])));
  }
  return objectUrlsByBytes.get(bytes);
}

function downloadFile({ name, bytes }) {
  const link = document.createElement('a');
  link.href = createUri(name, bytes);
  // The PDF stand-in writes printable HTML.
  link.download = name.replace(/\.pdf$/, '.html');
  link.click();
}

export async function createPreviewPlatform({ apiUrl, stores }) {
  const platform = createStandIns({
    ...stores,
    apiUrl,
    SQL: await initSqlJs({ locateFile: () => sqlWasmUrl }),
    WebSocketClass: WebSocket,
    createUri,
    chooseImages,
    renderJpeg,
    signInBrowser,
    storeAccountStorage,
    onShareFile: downloadFile,
    onWrite: () => stores.scheduleDatabaseSave(platform.database.exportBytes),
  });
  return { ...platform, views: STAND_IN_VIEWS };
}
