import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirm, useToast } from '../../context/FeedbackContext';
import { useServices } from '../../context/ServicesContext';
import { parseQrText } from '../../domain/letters/islandCode';
import { useAccountKey } from './useAccountKey';

export function useFriends() {
  const { friends } = useServices();
  return useQuery({
    queryKey: useAccountKey('friends', 'active'),
    queryFn: friends.listFriends,
  });
}

export function useBlockedPeople() {
  const { friends } = useServices();
  return useQuery({
    queryKey: useAccountKey('friends', 'blocked'),
    queryFn: friends.listBlocked,
  });
}

/** A mutation over a typed code, or with `isScanned` over a QR code's text. */
export function useAddFriend({ isScanned = false, onAdded }) {
  const { t } = useTranslation();
  const { friends } = useServices();
  const showToast = useToast();
  return useMutation({
    mutationFn: async text =>
      friends.addFriend(isScanned ? parseQrText(text) : text),
    onSuccess({ displayName }) {
      showToast({ message: t('friends.added', { name: displayName }) });
      onAdded();
    },
    meta: { showsOwnError: true },
  });
}

/** Returns a function that asks with the texts under `textKey`, then acts. */
function useConfirmedAction(textKey, runAction, { isDestructive = true } = {}) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { mutate } = useMutation({
    async mutationFn(person) {
      const getText = part =>
        t(`${textKey}.${part}`, { name: person?.displayName });
      const isConfirmed = await confirm({
        title: getText('title'),
        message: getText('message'),
        confirmLabel: getText('action'),
        isDestructive,
      });
      if (isConfirmed) {
        await runAction(person?.userId);
        showToast({ message: getText('done') });
      }
    },
  });
  return mutate;
}

/** Each action takes `{ userId, displayName }`. */
export function useFriendActions() {
  const { friends } = useServices();
  return {
    removeFriend: useConfirmedAction('friends.remove', friends.removeFriend),
    blockFriend: useConfirmedAction('friends.block', friends.blockFriend),
    unblockFriend: useConfirmedAction(
      'friends.unblock',
      friends.unblockFriend,
      { isDestructive: false },
    ),
  };
}

export function useReplaceIslandCode() {
  const { account } = useServices();
  return useConfirmedAction('friends.replace', account.replaceIslandCode);
}
