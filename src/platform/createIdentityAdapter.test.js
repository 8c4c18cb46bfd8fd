import { Platform } from 'react-native';
import { authorize } from 'react-native-app-auth';
import { createIdentityAdapter } from './createIdentityAdapter';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));

const identity = createIdentityAdapter({
  apiUrl: 'https://api.example.com',
  appLinkHost: 'links.example.com',
});

const rejectWith = (code, message) =>
  authorize.mockRejectedValue(Object.assign(new Error(message), { code }));

test('authorizes against our server with PKCE and no code exchange', async () => {
  authorize.mockResolvedValue({
    authorizationCode: 'code',
    codeVerifier: 'verifier',
    scopes: [],
  });

  expect(await identity.authorize('apple')).toEqual({
    authorizationCode: 'code',
    codeVerifier: 'verifier',
  });
  expect(authorize.mock.lastCall[0]).toMatchObject({
    usePKCE: true,
    skipCodeExchange: true,
    serviceConfiguration: {
      authorizationEndpoint: 'https://api.example.com/auth/apple/authorize',
    },
    redirectUrl: {
      android: 'https://links.example.com/app/auth/callback',
      ios: 'com.tideleaf.auth:/callback',
    }[Platform.OS],
  });
});

test.each([
  ['access_denied', 'access_denied'],
  ['authentication_error', 'User cancelled flow'],
  [
    'authentication_failed',
    'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
  ],
])('resolves with null when cancelled: %s', async (code, message) => {
  rejectWith(code, message);

  expect(await identity.authorize('google')).toBeNull();
});

test('rejects any other failure as provider_failed', async () => {
  rejectWith('server_error', 'server_error');

  await expect(identity.authorize('google')).rejects.toMatchObject({
    code: 'provider_failed',
  });
});
