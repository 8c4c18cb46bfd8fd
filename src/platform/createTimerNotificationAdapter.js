export function createTimerNotificationAdapter() {
  return {};
}
