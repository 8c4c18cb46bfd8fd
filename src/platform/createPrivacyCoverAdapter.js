export function createPrivacyCoverAdapter() {
  return {};
}
