export function createClipboardAdapter() {
  return {};
}
