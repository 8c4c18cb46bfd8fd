export function createLetterService() {
  return {};
}
