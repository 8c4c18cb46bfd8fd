import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { createDevServerClient } from '../createDevServerClient';
import { buildDevServer } from './buildDevServer';
import { waitUntil } from './waitUntil';

/** Long enough to compile the server with an empty Go cache. */
export const SERVER_START_TIMEOUT_MS = 600_000;
const LISTEN_TIMEOUT_MS = 90_000;
const MAX_LOG_LENGTH = 4000;

const createSuffix = () => randomUUID().slice(0, 8);
const createEmail = () => `islander-${createSuffix()}@example.com`;

function dropDatabase(name) {
  const maintenanceDatabase = process.env.DATABASE_URL ?? 'postgres';
  return promisify(execFile)('dropdb', [
    '--if-exists',
    '--force',
    `--maintenance-db=${maintenanceDatabase}`,
    name,
  ]);
}

/** Resolves, once the server listens, with its `url` and `stopProcess`. */
async function launchProcess(executablePath, variables) {
  const child = spawn(executablePath, {
    env: { ...process.env, ...variables },
  });
  const exit = once(child, 'close');
  let log = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => {
      log = (log + chunk).slice(-MAX_LOG_LENGTH);
    });
  }

  async function stopProcess() {
    child.kill('SIGTERM');
    await exit;
  }

  function findUrl() {
    if (child.exitCode !== null) {
      throw new Error(`Dev server exited with code ${child.exitCode}:\n${log}`);
    }
    return log.match(/listening on (\S+) /)?.[1];
  }

  try {
    const url = await waitUntil(findUrl, { timeoutMs: LISTEN_TIMEOUT_MS });
    return { url, stopProcess };
  } catch (error) {
    await stopProcess();
    throw error;
  }
}

/**
 * Starts the server's dev entry on a free port, with a database of its own.
 * The port and the data survive `stop` and `start`; `dispose` removes them.
 */
export async function startDevServer() {
  const executablePath = await buildDevServer();
  const variables = {
    PORT: '0',
    DEV_DATABASE_NAME: `tideleaf_app_test_${createSuffix()}`,
    DEV_DATA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'tideleaf-server-')),
  };
  let serverProcess = await launchProcess(executablePath, variables);
  const { url } = serverProcess;
  variables.PORT = new URL(url).port;
  const client = createDevServerClient(url);
  const readMailKeys = new Set();

  async function start() {
    serverProcess ??= await launchProcess(executablePath, variables);
  }

  async function stop() {
    await serverProcess?.stopProcess();
    serverProcess = null;
  }

  return {
    ...client,
    url,
    start,
    stop,
    createEmail,
    logIn: ({ email = createEmail(), ...profile } = {}) =>
      client.logIn({ email, ...profile }),

    async restart() {
      await stop();
      await start();
    },

    /** Waits for a sign-in code that no earlier call has returned. */
    readCode: email =>
      waitUntil(async () => {
        const [mail] = await client.listMail(email);
        const key = JSON.stringify(mail);
        const isUnread = mail && !readMailKeys.has(key);
        readMailKeys.add(key);
        return isUnread && mail.code;
      }),

    async dispose() {
      await stop();
      await dropDatabase(variables.DEV_DATABASE_NAME);
      await rm(variables.DEV_DATA_DIRECTORY, { recursive: true });
    },
  };
}
