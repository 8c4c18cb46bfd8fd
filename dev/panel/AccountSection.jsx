import { useEffect, useMemo, useState } from 'react';
import { createDevServerClient } from '../createDevServerClient';
import { Action, Section } from './controls';

const POLL_INTERVAL_MS = 1500;
const VISIBLE_MAIL_COUNT = 3;

/** Returns `{ logins, messages }`, or null while the server is down. */
function useServerState(server) {
  const [serverState, setServerState] = useState(null);

  useEffect(() => {
    const loadState = () =>
      Promise.all([server.listLogins(), server.listMail()]).then(
        ([logins, messages]) => setServerState({ logins, messages }),
        () => setServerState(null),
      );
    loadState();
    const interval = setInterval(loadState, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [server]);

  return serverState;
}

export function AccountSection({ device }) {
  const { apiUrl } = device.platform;
  const server = useMemo(() => createDevServerClient(apiUrl), [apiUrl]);
  const serverState = useServerState(server);
  const account = device.services?.account;

  if (!serverState) {
    return (
      <Section title="Account">
        <p>No server answers at {apiUrl}.</p>
      </Section>
    );
  }

  /** Revokes the token without telling the app, which then meets a 401. */
  async function revokeSession() {
    await fetch(`${apiUrl}/auth/sign-out`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${await account.getToken()}` },
    });
  }

  return (
    <>
      {account && (
        <Section title="Test logins">
          {serverState.logins.map(login => (
            <Action
              key={login.email}
              label={`${login.displayName} (${login.isPro ? 'Pro' : 'free'})`}
              onRun={async () =>
                account.startSession(await server.logIn(login))
              }
            />
          ))}
          {account.isSignedIn() && (
            <Action label="Revoke session" onRun={revokeSession} />
          )}
        </Section>
      )}
      <Section title="Mailbox">
        {serverState.messages.length === 0 && <p>No mail yet.</p>}
        {serverState.messages.slice(0, VISIBLE_MAIL_COUNT).map(mail => (
          <p key={`${mail.to} ${mail.receivedAt}`}>
            <strong>{mail.code}</strong> {mail.to}
          </p>
        ))}
      </Section>
    </>
  );
}
