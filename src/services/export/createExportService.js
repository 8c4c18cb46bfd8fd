export function createExportService() {
  return {};
}
