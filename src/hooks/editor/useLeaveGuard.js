import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/FeedbackContext';

/**
 * Saves `draft` before the screen closes by any route, including the iOS back
 * swipe and Android Back, and asks first when the save fails.
 */
export function useLeaveGuard(draft, hasUnsavedFields) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingRef = useRef(false);

  const confirmDiscard = () =>
    confirm({
      title: t('editor.leave.title'),
      message: t('editor.leave.message'),
      confirmLabel: t('editor.leave.confirm'),
      cancelLabel: t('editor.leave.cancel'),
      isDestructive: true,
    });

  usePreventRemove(hasUnsavedFields, async ({ data }) => {
    if (isLeavingRef.current) {
      return;
    }
    isLeavingRef.current = true;
    if (await draft.flush()) {
      navigation.dispatch(data.action);
    } else if (await confirmDiscard()) {
      await draft.discard();
      navigation.dispatch(data.action);
    }
    isLeavingRef.current = false;
  });
}
