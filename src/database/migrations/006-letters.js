export const LETTERS_SCHEMA = [];
