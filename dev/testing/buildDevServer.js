import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdirSync, renameSync, statSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const EXECUTABLE_PATH = path.join(ROOT_DIRECTORY, '.cache/bin/dev-server');

const getModifiedMs = filePath =>
  statSync(filePath, { throwIfNoEntry: false })?.mtimeMs ?? 0;

function isExecutableStale() {
  const builtMs = getModifiedMs(EXECUTABLE_PATH);
  return readdirSync(SERVER_DIRECTORY, { recursive: true }).some(
    name => getModifiedMs(path.join(SERVER_DIRECTORY, name)) > builtMs,
  );
}

/** Resolves with the executable's path, compiling only after a source change. */
export async function buildDevServer() {
  if (isExecutableStale()) {
    // The rename is atomic, so parallel workers never run a partial file.
    const outputPath = `${EXECUTABLE_PATH}-${randomUUID()}`;
    await promisify(execFile)('go', ['build', '-o', outputPath, './dev'], {
      cwd: SERVER_DIRECTORY,
    });
    renameSync(outputPath, EXECUTABLE_PATH);
  }
  return EXECUTABLE_PATH;
}
