export function CodeScanner() {
  return null;
}
