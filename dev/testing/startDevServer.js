import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { createDevServerClient } from '../createDevServerClient';
import { buildDevServer } from './buildDevServer';
import { waitUntil } from './waitUntil';

/** Long enough to compile the server with an empty Go cache. */
export const SERVER_START_TIMEOUT_MS = 600_000;
const HEALTH_TIMEOUT_MS = 90_000;
const MAX_LOG_LENGTH = 4000;

const createSuffix = () => randomUUID().slice(0, 8);
const createEmail = () => `islander-${createSuffix()}@example.com`;

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

function dropDatabase(name) {
  const maintenanceDatabase = process.env.DATABASE_URL ?? 'postgres';
  return promisify(execFile)('dropdb', [
    '--if-exists',
    '--force',
    `--maintenance-db=${maintenanceDatabase}`,
    name,
  ]);
}

/** Resolves, once the server answers, with the function that stops it. */
async function launchProcess(executablePath, url, variables) {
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

  async function isHealthy() {
    if (child.exitCode !== null) {
      throw new Error(`Dev server exited with code ${child.exitCode}:\n${log}`);
    }
    const response = await fetch(`${url}/health`).catch(() => null);
    return response?.ok;
  }

  try {
    await waitUntil(isHealthy, { timeoutMs: HEALTH_TIMEOUT_MS });
  } catch (error) {
    await stopProcess();
    throw error;
  }
  return stopProcess;
}

/**
 * Starts the server's dev entry on a free port, with a database of its own.
 * The port and the data survive `stop` and `start`; `dispose` removes them.
 */
export async function startDevServer() {
  const executablePath = await buildDevServer();
  const variables = {
    PORT: String(await findFreePort()),
    DEV_DATABASE_NAME: `tideleaf_app_test_${createSuffix()}`,
    DEV_DATA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'tideleaf-server-')),
  };
  const url = `http://127.0.0.1:${variables.PORT}`;
  const client = createDevServerClient(url);
  const readMailKeys = new Set();
  let stopProcess = null;

  async function start() {
    stopProcess ??= await launchProcess(executablePath, url, variables);
  }

  async function stop() {
    await stopProcess?.();
    stopProcess = null;
  }

  await start();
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
