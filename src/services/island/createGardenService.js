export function createGardenService() {
  return {};
}
