/** The routes under /dev, which only the server's dev entry has. */
export function createDevServerClient(serverUrl) {
  async function callRoute(path, body) {
    const response = await fetch(
      `${serverUrl}/dev/${path}`,
      body && {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      },
    );
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`/dev/${path} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : undefined;
  }

  return {
    /** Newest first; without `email`, the mail of every address. */
    async listMail(email = '') {
      const query = new URLSearchParams({ to: email });
      return (await callRoute(`mailbox?${query}`)).messages;
    },

    listLogins: async () => (await callRoute('logins')).logins,

    /** Resolves with `{ token, account }`, for `account.startSession`. */
    logIn: ({ email, displayName, isPro }) =>
      callRoute('login', { email, displayName, isPro }),

    setPro: (email, isPro) => callRoute('pro', { email, isPro }),
    purge: advanceDays => callRoute('purge', { advanceDays }),
  };
}
