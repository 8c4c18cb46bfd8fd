export const GARDEN_SCHEMA = [];
