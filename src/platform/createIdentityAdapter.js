import { Platform } from 'react-native';
import { authorize } from 'react-native-app-auth';
import { AppError } from '../domain/AppError';

// AppAuth has no error code for a closed browser. Android names it in the
// message, and iOS gives OIDErrorCodeUserCanceledAuthorizationFlow, which is -3.
const CANCELLED_PATTERN =
  /User cancelled flow|Data intent is null|appauth\.general.*-3\b/;

/** Apple and Google sign-in, with our server as the OAuth provider. */
export function createIdentityAdapter({ apiUrl, appLinkHost }) {
  const getRedirectUrl = () =>
    Platform.select({
      // Only the app can claim a verified link; any app can claim a scheme.
      android: `https://${appLinkHost}/app/auth/callback`,
      // The system's sign-in session returns only to the app that opened it.
      ios: 'com.tideleaf.auth:/callback',
    });

  return {
    /** Resolves with the body for `POST /auth/token`, or null if cancelled. */
    async authorize(provider) {
      try {
        const { authorizationCode, codeVerifier } = await authorize({
          clientId: 'tideleaf',
          scopes: ['email'],
          redirectUrl: getRedirectUrl(),
          serviceConfiguration: {
            authorizationEndpoint: `${apiUrl}/auth/${provider}/authorize`,
            tokenEndpoint: `${apiUrl}/auth/token`,
          },
          usePKCE: true,
          skipCodeExchange: true,
        });
        return { authorizationCode, codeVerifier };
      } catch (cause) {
        if (
          cause.code === 'access_denied' ||
          CANCELLED_PATTERN.test(cause.message)
        ) {
          return null;
        }
        throw new AppError(
          'provider_failed',
          `authorize(${provider}): ${cause.message}`,
          { cause },
        );
      }
    },
  };
}
