export const FOCUS_SCHEMA = [];
