import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';

const meta = { showsOwnError: true };

/**
 * The steps of signing in. `challenge` is `{ email, provider, linkToken }`
 * once a code has been mailed; the last two only when linking a provider.
 */
export function useSignIn({ onSignedIn }) {
  const { account } = useServices();
  const [challenge, setChallenge] = useState(null);

  const codeRequest = useMutation({
    mutationFn: account.requestCode,
    onSuccess: email => setChallenge({ email }),
    meta,
  });

  const providerSignIn = useMutation({
    mutationFn: account.signInWithProvider,
    onSuccess({ status, email, linkToken }, provider) {
      if (status === 'needsCode') {
        setChallenge({ email, provider, linkToken });
      } else if (status === 'signedIn') {
        onSignedIn();
      }
    },
    meta,
  });

  return {
    challenge,
    codeRequest,
    providerSignIn,
    cancelChallenge: () => setChallenge(null),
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
