export function createFriendService() {
  return {};
}
