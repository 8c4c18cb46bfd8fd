export function createSoundService() {
  return {};
}
