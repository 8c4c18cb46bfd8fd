import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/FeedbackContext';
import { useServices } from '../../context/ServicesContext';
import { useLockState } from '../lock/useLock';
import { useAccountKey } from './useAccountKey';

/** Its data is `{ unreadCount, hasLetters, hasPulled }`. */
export function useLetterSummary() {
  const { letters } = useServices();
  return useQuery({
    queryKey: useAccountKey('letters', 'summary'),
    queryFn: letters.getSummary,
  });
}

/** `mailbox` is 'received', or 'sent', which starts with the unsent letters. */
export function useMailbox(mailbox) {
  const { letters } = useServices();
  return useInfiniteQuery({
    queryKey: useAccountKey('letters', 'mailbox', mailbox),
    async queryFn({ pageParam: cursor }) {
      const unsent =
        mailbox === 'sent' && !cursor ? await letters.listUnsent() : [];
      const page = await letters.listLetters(mailbox, cursor);
      // A letter can be sent between the two reads.
      const sentIds = page.letters.map(({ id }) => id);
      const stillUnsent = unsent.filter(({ id }) => !sentIds.includes(id));
      return { ...page, letters: [...stillUnsent, ...page.letters] };
    },
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.letters),
  });
}

/** Loads a letter, and marks it read once it is in view. */
export function useOpenLetter(letterId) {
  const { letters } = useServices();
  const query = useQuery({
    queryKey: useAccountKey('letters', 'letter', letterId),
    queryFn: () => letters.getLetter(letterId),
  });
  const { mutate: markRead } = useMutation({ mutationFn: letters.markRead });
  const isUnlocked = useLockState() === 'unlocked';
  const isUnread = query.data?.isUnread;

  useEffect(() => {
    if (isUnread && isUnlocked) {
      markRead(letterId);
    }
  }, [isUnread, isUnlocked, letterId, markRead]);

  return query;
}

export function useLetterRefresh() {
  const { letters } = useServices();
  return useMutation({ mutationFn: letters.refresh });
}

/** Returns `confirmDiscard()`, which resolves with the user's answer. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('letters.discard.title'),
      message: t('letters.discard.message'),
      confirmLabel: t('letters.discard.action'),
      isDestructive: true,
    });
}

export function useLetterDiscard(onDiscarded) {
  const { letters } = useServices();
  return useMutation({
    mutationFn: letters.discardLetter,
    onSuccess: onDiscarded,
  });
}

/** Asks for the permission on first use. Returns whether it is denied. */
export function useAreNotificationsDenied(isEnabled) {
  const { letters } = useServices();
  const { data: permission } = useQuery({
    queryKey: ['letterNotificationPermission'],
    queryFn: letters.requestNotificationPermission,
    enabled: isEnabled,
  });
  return isEnabled && permission === 'denied';
}
