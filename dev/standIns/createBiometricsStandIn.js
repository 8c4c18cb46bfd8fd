const STATE_KEY = 'biometrics';
const DEFAULTS = { isEnrolled: true, hasPasscode: true, isRecognized: false };

/** The system's prompt succeeds at once while `isRecognized`, else is cancelled. */
export function createBiometricsStandIn({ state }) {
  const getOptions = () => state.get(STATE_KEY) ?? DEFAULTS;
  const prompts = [];

  return {
    getBiometryType: async () =>
      getOptions().isEnrolled && getOptions().hasPasscode ? 'Biometrics' : null,
    hasDevicePasscode: async () => getOptions().hasPasscode,
    async authenticate(prompt) {
      prompts.push(prompt);
      return getOptions().isRecognized;
    },

    prompts,
    getOptions,
    setOptions: options =>
      state.set(STATE_KEY, { ...getOptions(), ...options }),
  };
}
