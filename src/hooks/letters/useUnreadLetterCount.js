import { useLetterSummary } from './useLetters';

export const useUnreadLetterCount = () =>
  useLetterSummary().data?.unreadCount ?? 0;
