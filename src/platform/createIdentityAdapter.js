export function createIdentityAdapter() {
  return {};
}
