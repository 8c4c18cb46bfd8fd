export const FAVORITES_SCHEMA = [];
