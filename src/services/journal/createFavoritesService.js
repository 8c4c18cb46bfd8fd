export function createFavoritesService() {
  return {};
}
