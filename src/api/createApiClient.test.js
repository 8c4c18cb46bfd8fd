import { createTestPlatform } from '../../dev/createTestPlatform';
import { isRetryable } from './apiErrors';
import { createApiClient } from './createApiClient';

async function createClient(respond) {
  const platform = await createTestPlatform();
  const fetchMock = jest
    .spyOn(platform.network, 'fetch')
    .mockImplementation(respond);
  const session = { token: 'first-token' };
  const onRefusal = jest.fn();
  const getToken = async () => session.token;
  const api = createApiClient({ platform, getToken, onRefusal });
  return { api, platform, fetchMock, session, onRefusal };
}

const respondWith = (status, body) => async () =>
  Response.json(body, { status });
const getRejection = promise => promise.catch(error => error);

test('sends the bearer token and resolves with the body', async () => {
  const { api, fetchMock } = await createClient(respondWith(200, { id: 'a' }));

  expect(await api.get('/account')).toEqual({ id: 'a' });
  const [request] = fetchMock.mock.calls[0];
  expect(request.headers.get('Authorization')).toBe('Bearer first-token');
});

test('rejects with the server’s code, status and retry delay', async () => {
  const body = { code: 'rate_limited', message: '', retryAfterSec: 90 };
  const { api } = await createClient(respondWith(429, body));

  await expect(api.get('/friends')).rejects.toMatchObject({
    code: 'rate_limited',
    details: { status: 429, retryAfterSec: 90 },
  });
});

test.each([
  ['a proxy’s error page', async () => new Response('<p>', { status: 502 })],
  ['a captive portal’s page', async () => new Response('<p>')],
  ['a refused connection', () => Promise.reject(new TypeError('failed'))],
])('treats %s as a retryable outage', async (_name, respond) => {
  const { api } = await createClient(respond);

  const error = await getRejection(api.get('/account'));

  expect([error.code, isRetryable(error)]).toEqual(['unavailable', true]);
});

test('does not retry a refusal', async () => {
  const { api } = await createClient(respondWith(403, { code: 'not_friends' }));

  expect(isRetryable(await getRejection(api.post('/letters')))).toBe(false);
});

test('sends nothing while offline', async () => {
  const { api, platform, fetchMock } = await createClient();
  platform.network.setOnline(false);

  await expect(api.get('/account')).rejects.toMatchObject({ code: 'offline' });
  expect(fetchMock).not.toHaveBeenCalled();
});

test('aborts a request after its timeout', async () => {
  const { api, fetchMock } = await createClient(() => new Promise(() => {}));

  await expect(api.get('/account', { timeoutMs: 10 })).rejects.toMatchObject({
    code: 'timeout',
  });
  expect(fetchMock.mock.calls[0][0].signal.aborted).toBe(true);
});

test('discards the 401 of a session that has been replaced', async () => {
  const { api, session, onRefusal } = await createClient(async () => {
    session.token = 'second-token';
    return Response.json({ code: 'unauthorized' }, { status: 401 });
  });

  await expect(api.get('/account')).rejects.toMatchObject({
    code: 'session_changed',
  });
  expect(onRefusal).not.toHaveBeenCalled();
});

test('uploads a file’s bytes', async () => {
  const { api, platform, fetchMock } = await createClient(
    respondWith(200, { remoteId: 'p1' }),
  );
  platform.files.writeBytes('/cache/p1', Uint8Array.of(255, 216));

  expect(await api.uploadImage('/photos/p1', '/cache/p1')).toEqual({
    remoteId: 'p1',
  });
  expect(fetchMock).toHaveBeenCalledWith(
    'http://127.0.0.1:8080/photos/p1',
    expect.objectContaining({ method: 'PUT', body: Uint8Array.of(255, 216) }),
  );
});

test('does not retry the upload of a missing file', async () => {
  const { api } = await createClient();

  const error = await getRejection(api.uploadImage('/photos/p1', '/cache/p1'));

  expect([error.code, isRetryable(error)]).toEqual(['file_missing', false]);
});

test('writes no file for an image that the server lacks', async () => {
  const { api, platform } = await createClient(respondWith(404, {}));

  await expect(
    api.downloadImage('/photos/p1', '/cache/p1'),
  ).rejects.toMatchObject({ code: 'not_found' });
  expect(await platform.files.exists('/cache/p1')).toBe(false);
});

test('reports a proxy’s 413 page for an image as payload_too_large', async () => {
  const { api, platform } = await createClient(
    async () => new Response('<p>', { status: 413 }),
  );
  await platform.files.writeText('/cache/large.jpg', 'bytes');

  await expect(
    api.uploadImage('/photos/a', '/cache/large.jpg'),
  ).rejects.toMatchObject({ code: 'payload_too_large' });
});
