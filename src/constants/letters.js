export const MAX_LETTER_LENGTH = 2000;
export const LETTER_PAGE_SIZE = 30;
