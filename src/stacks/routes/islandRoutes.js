export const ISLAND_ROUTES = [];
