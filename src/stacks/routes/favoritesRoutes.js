export const FAVORITES_ROUTES = [];
