export const useUnreadLetterCount = () => 0;
