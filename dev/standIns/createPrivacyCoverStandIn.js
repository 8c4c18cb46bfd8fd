export function createPrivacyCoverStandIn() {
  let isEnabled = false;

  return {
    setEnabled(nextIsEnabled) {
      isEnabled = nextIsEnabled;
    },

    isEnabled: () => isEnabled,
  };
}
