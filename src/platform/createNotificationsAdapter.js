export function createNotificationsAdapter() {
  return {};
}
