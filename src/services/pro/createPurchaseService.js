export function createPurchaseService() {
  return {};
}
