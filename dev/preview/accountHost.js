const POLL_INTERVAL_MS = 100;

/** Outside every device's stores, so orders survive a reset and are shared. */
export const storeAccountStorage = {
  getString: key => localStorage.getItem(`tideleaf.${key}`) ?? undefined,
  setString: (key, value) => localStorage.setItem(`tideleaf.${key}`, value),
};

function readPopupUrl(popup) {
  try {
    return popup.location.href;
  } catch {
    // The pop-up is on the server's origin.
    return '';
  }
}

/** A pop-up in place of the phone's system browser. */
export const signInBrowser = {
  getRedirectUrl: () => new URL('sign-in-callback.html', location.href).href,

  /** Resolves with the final URL, or with null if the pop-up is closed. */
  open(url) {
    const popup = window.open(url, '_blank', 'popup,width=420,height=640');
    return new Promise(resolve => {
      const interval = setInterval(() => {
        const popupUrl = readPopupUrl(popup);
        const hasReturned = popupUrl.startsWith(signInBrowser.getRedirectUrl());
        if (hasReturned || popup.closed) {
          clearInterval(interval);
          popup.close();
          resolve(hasReturned ? popupUrl : null);
        }
      }, POLL_INTERVAL_MS);
    });
  },
};
