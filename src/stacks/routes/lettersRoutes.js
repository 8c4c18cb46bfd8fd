export const LETTERS_ROUTES = [];
