export function createPrivacyCoverStandIn() {
  return {};
}
