import { LOCK_ENABLED_SETTING } from '../../constants/lock';
import { i18n } from '../../localization/i18n';
import { logFailure } from '../logFailure';

const MAX_NOTIFICATIONS_PER_PAGE = 5;
const PERMISSION_REQUESTED_SETTING = {
  key: 'hasRequestedLetterNotifications',
  defaultValue: false,
};

/** A notification never holds a letter's text, nor its sender with the lock on. */
export function createLetterNotifier({ platform, settings }) {
  const { push, notifications } = platform;

  const showLetter = ({ id, correspondent }) =>
    push.showNotification({
      letterId: id,
      title: i18n.t('letters.notification.title'),
      body: settings.get(LOCK_ENABLED_SETTING)
        ? i18n.t('letters.notification.lockedBody')
        : i18n.t('letters.from', { name: correspondent.displayName }),
      channelName: i18n.t('letters.title'),
    });

  return {
    announceLetters: letters =>
      Promise.all(
        letters.slice(-MAX_NOTIFICATIONS_PER_PAGE).map(showLetter),
      ).catch(logFailure('Showing a letter notification')),

    async dismissLetters(letters) {
      if (letters.length > 0) {
        await push
          .dismissNotifications(letters.map(({ id }) => id))
          .catch(logFailure('Dismissing a letter notification'));
      }
    },

    /** Prompts the first time only, and resolves with the permission. */
    requestPermissionOnce() {
      if (settings.get(PERMISSION_REQUESTED_SETTING)) {
        return notifications.getPermission();
      }
      settings.set(PERMISSION_REQUESTED_SETTING, true);
      return notifications.requestPermission();
    },
  };
}
