import attempt from 'lodash/attempt';
import createClient from 'openapi-fetch';
import { AppError } from '../domain/AppError';
import { createResponseError } from './apiErrors';

const DEFAULT_TIMEOUT_MS = 20_000;
const IMAGE_TIMEOUT_MS = 120_000;

const PUBLIC_PATHS = ['/auth/code', '/auth/verify', '/auth/token'];

/** Runs `send(signal)`. File transfers ignore the signal, hence the race. */
async function runWithTimeout(operation, timeoutMs, send) {
  const controller = new AbortController();
  let timeout;
  const expiry = new Promise((_resolve, reject) => {
    timeout = setTimeout(() => {
      reject(new AppError('timeout', `${operation} exceeded ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([send(controller.signal), expiry]);
  } finally {
    clearTimeout(timeout);
  }
}

/**
 * The HTTP API. Every call resolves with the response's body or rejects with
 * an AppError. `getToken` resolves with null when there is no session, and
 * `onRefusal` sees each error that the server returns for the current session.
 */
export function createApiClient({ platform, getToken, onRefusal }) {
  const { apiUrl, network, files } = platform;

  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({
    baseUrl: apiUrl,
    fetch: request => network.fetch(request),
  });

  /** `send({ headers, signal })` resolves with `{ status, body }`. */
  async function transmit(operation, { token, timeoutMs }, send) {
    if (!network.isOnline()) {
      throw new AppError('offline', `${operation} needs a connection`);
    }
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    try {
      return await runWithTimeout(operation, timeoutMs, signal =>
        send({ headers, signal }),
      );
    } catch (cause) {
      if (cause instanceof AppError) {
        throw cause;
      }
      const code = network.isOnline() ? 'unavailable' : 'offline';
      throw new AppError(code, `${operation}: ${cause.message}`, { cause });
    }
  }

  async function call(method, path, timeoutMs, send) {
    const operation = `${method} ${path}`;
    const needsSession = !PUBLIC_PATHS.includes(path);
    const token = needsSession ? await getToken() : null;
    if (needsSession && !token) {
      throw new AppError('unauthorized', `${operation} needs a session`);
    }

    const response = await transmit(operation, { token, timeoutMs }, send);
    if (needsSession && token !== (await getToken())) {
      throw new AppError('session_changed', `${operation} outlived its token`);
    }
    if (response.status >= 200 && response.status < 300) {
      return response.body;
    }
    const error = createResponseError(
      operation,
      response.status,
      response.body,
    );
    if (needsSession) {
      onRefusal?.(error);
    }
    throw error;
  }

  const createMethod =
    method =>
    (path, { timeoutMs = DEFAULT_TIMEOUT_MS, ...options } = {}) =>
      call(method, path, timeoutMs, async transport => {
        const { response, data, error } = await client.request(method, path, {
          ...options,
          ...transport,
        });
        return { status: response.status, body: data ?? error };
      });

  return {
    get: createMethod('GET'),
    post: createMethod('POST'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),

    async uploadImage(path, filePath) {
      if (!(await files.exists(filePath))) {
        throw new AppError('file_missing', `PUT ${path}: no file ${filePath}`);
      }
      return call('PUT', path, IMAGE_TIMEOUT_MS, async ({ headers }) => {
        const { status, body } = await files.upload({
          path: filePath,
          url: apiUrl + path,
          headers: { ...headers, 'Content-Type': 'application/octet-stream' },
        });
        // A proxy's refusal, such as 413, is not JSON; its status gives the code.
        const isError = status >= 400;
        return {
          status,
          body: isError ? attempt(JSON.parse, body) : JSON.parse(body),
        };
      });
    },

    downloadImage: (path, filePath) =>
      call('GET', path, IMAGE_TIMEOUT_MS, ({ headers }) =>
        files.download({ path: filePath, url: apiUrl + path, headers }),
      ),
  };
}
