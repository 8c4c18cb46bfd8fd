import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';

const meta = { showsOwnError: true };

/**
 * The steps of signing in. `challenge` is `{ email, provider, linkToken }`
 * once a code has been mailed; the last two only when linking a provider.
 */
export function useSignIn({ onSignedIn }) {
  const { account } = useServices();
  const codeRequest = useMutation({
    mutationFn: async email => ({ email: await account.requestCode(email) }),
    meta,
  });

  const providerSignIn = useMutation({
    async mutationFn(provider) {
      const { status, email, linkToken } =
        await account.signInWithProvider(provider);
      if (status === 'signedIn') {
        onSignedIn();
      }
      return status === 'needsCode' ? { email, provider, linkToken } : null;
    },
    meta,
  });

  return {
    challenge: codeRequest.data ?? providerSignIn.data ?? null,
    codeRequest,
    providerSignIn,
    cancelChallenge() {
      codeRequest.reset();
      providerSignIn.reset();
    },
  };
}

/** Verifies the code of `challenge`, and mails a new one on request. */
export function useCodeChallenge(challenge) {
  const { account } = useServices();

  return {
    verification: useMutation({
      mutationFn: code => account.verifyCode({ ...challenge, code }),
      meta,
    }),
    resending: useMutation({
      mutationFn: () => account.requestCode(challenge.email),
      meta,
    }),
  };
}
