export function GardenScreen() {
  return null;
}
