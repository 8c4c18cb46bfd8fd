export function FocusHost() {
  return null;
}
