export function createPdfAdapter() {
  return {};
}
