export const WELCOME_SEEN_SETTING = {
  key: 'hasSeenWelcome',
  defaultValue: false,
};
