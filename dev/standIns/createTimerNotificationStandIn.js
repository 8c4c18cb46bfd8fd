export function createTimerNotificationStandIn() {
  return {};
}
