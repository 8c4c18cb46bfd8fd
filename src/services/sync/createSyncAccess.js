// A device ID lasts for one sign-in, so the next sign-in asks again.
const DECLINED_DEVICE_SETTING = {
  key: 'syncDeclinedDeviceId',
  defaultValue: null,
};

/** Whether this phone's journal may sync with the signed-in account. */
export function createSyncAccess({
  settings,
  entitlement,
  account,
  replica,
  onChange,
}) {
  const getOwnerId = () => replica.getCheckpoint().ownerId;
  const isOwner = () =>
    account.isSignedIn() && account.getAccount().id === getOwnerId();

  return {
    /** Photos of the owner's account download with or without Pro. */
    isOwner,

    /** The status state that keeps sync off, or null when it may run. */
    getBlockedState() {
      if (!account.isSignedIn()) {
        return account.getState() === 'expired' ? 'unauthorized' : 'off';
      }
      if (!entitlement.isPro()) {
        return isOwner() ? 'proRequired' : 'off';
      }
      if (isOwner() || getOwnerId() === null) {
        return null;
      }
      const hasDeclined =
        settings.get(DECLINED_DEVICE_SETTING) === account.getDeviceId();
      return hasDeclined ? 'declined' : 'needsConsent';
    },

    async declineAccountSwitch() {
      settings.set(DECLINED_DEVICE_SETTING, account.getDeviceId());
      onChange();
    },
  };
}
