export function createAccountService() {
  return {};
}
