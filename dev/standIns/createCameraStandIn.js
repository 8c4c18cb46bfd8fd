const PERMISSION_KEY = 'permission.camera';

export function createCameraStandIn({ state }) {
  const getPermissionAnswer = () => state.get(PERMISSION_KEY) ?? 'granted';
  const hasPermission = () => getPermissionAnswer() === 'granted';

  return {
    hasPermission,
    requestPermission: async () => hasPermission(),

    getPermissionAnswer,
    setPermissionAnswer: answer => state.set(PERMISSION_KEY, answer),
  };
}
