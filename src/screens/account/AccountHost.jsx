export function AccountHost() {
  return null;
}
