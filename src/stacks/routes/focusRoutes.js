export const FOCUS_ROUTES = [];
