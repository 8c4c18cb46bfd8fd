import initSqlJs from 'sql.js';
import WebSocket from 'ws';
import { createStandIns } from './standIns/createStandIns';

/** An in-memory device for Jest and benchmarks. */
export async function createTestPlatform({
  apiUrl = 'http://127.0.0.1:8080',
  databaseBytes,
} = {}) {
  return createStandIns({
    apiUrl,
    SQL: await initSqlJs(),
    initialBytes: databaseBytes,
    WebSocketClass: WebSocket,
    state: new Map(),
    storageValues: new Map(),
    secrets: new Map(),
    contents: new Map(),
    createUri: path => `file://${path}`,
  });
}
