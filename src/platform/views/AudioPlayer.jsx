export function AudioPlayer() {
  return null;
}
