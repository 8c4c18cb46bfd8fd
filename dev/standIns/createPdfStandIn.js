export function createPdfStandIn() {
  return {};
}
