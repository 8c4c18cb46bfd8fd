/** Records the pages and system screens that the app asked to open. */
export function createSystemStandIn() {
  const openedUrls = [];

  return {
    async openUrl(url) {
      openedUrls.push(url);
    },
    async openSettings() {
      openedUrls.push('app-settings:');
    },
    hideSplash: async () => {},
    openedUrls,
  };
}
