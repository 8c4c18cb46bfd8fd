import { AppError } from '../../src/domain/AppError';

const HEADLESS_REDIRECT_URL = 'com.tideleaf.auth:/callback';

const toBase64Url = buffer =>
  btoa(String.fromCharCode(...new Uint8Array(buffer)))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');

const createSecret = () =>
  toBase64Url(crypto.getRandomValues(new Uint8Array(32)));

/** Submits the page with which the local provider imitates Apple's form_post. */
async function submitForm(network, response) {
  const html = await response.text();
  const [, action] = html.match(/<form method="post" action="([^"]+)"/);
  const fields = [...html.matchAll(/name="(\w+)" value="([^"]*)"/g)];
  return network.fetch(action, {
    method: 'POST',
    body: new URLSearchParams(fields.map(([, name, value]) => [name, value])),
    redirect: 'manual',
  });
}

/** Follows the flow without a browser, as the user with address `getEmail()`. */
function createHeadlessBrowser(network, getEmail) {
  async function followRedirects(url) {
    if (url.startsWith(HEADLESS_REDIRECT_URL)) {
      return url;
    }
    const hintedUrl = new URL(url);
    hintedUrl.searchParams.set('login_hint', getEmail());
    const page = await network.fetch(hintedUrl.href, { redirect: 'manual' });
    const redirect = page.ok ? await submitForm(network, page) : page;
    return followRedirects(redirect.headers.get('Location'));
  }

  return {
    getRedirectUrl: () => HEADLESS_REDIRECT_URL,
    open: async url => (getEmail() ? followRedirects(url) : null),
  };
}

/**
 * Runs the real PKCE flow against the dev server's local identity provider, in
 * `signInBrowser` if the host has one.
 */
export function createIdentityStandIn({ apiUrl, network, signInBrowser }) {
  let providerEmail = null;
  const browser =
    signInBrowser ?? createHeadlessBrowser(network, () => providerEmail);

  return {
    async authorize(provider) {
      if (!network.isOnline()) {
        throw new AppError('provider_failed', 'The browser is offline');
      }
      const state = createSecret();
      const codeVerifier = createSecret();
      const verifierBytes = new TextEncoder().encode(codeVerifier);
      const query = new URLSearchParams({
        redirect_uri: browser.getRedirectUrl(),
        state,
        code_challenge: toBase64Url(
          await crypto.subtle.digest('SHA-256', verifierBytes),
        ),
        code_challenge_method: 'S256',
      });

      const finalUrl = await browser.open(
        `${apiUrl}/auth/${provider}/authorize?${query}`,
      );
      const answer = finalUrl && new URL(finalUrl).searchParams;
      if (!answer || answer.get('error') === 'access_denied') {
        return null;
      }
      if (answer.has('error') || answer.get('state') !== state) {
        throw new AppError('provider_failed', `Flow ended at ${finalUrl}`);
      }
      return { authorizationCode: answer.get('code'), codeVerifier };
    },

    /** Who signs in when there is no browser; null closes it instead. */
    setProviderEmail(email) {
      providerEmail = email;
    },
  };
}
