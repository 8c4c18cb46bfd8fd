export function createBiometricsAdapter() {
  return {};
}
