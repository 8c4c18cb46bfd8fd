import { AboutScreen } from '../../screens/about/AboutScreen';
import { DocumentScreen } from '../../screens/about/DocumentScreen';
import { LicensesScreen } from '../../screens/about/LicensesScreen';
import { LockSettingsScreen } from '../../screens/lock/LockSettingsScreen';
import { PinSetupScreen } from '../../screens/lock/PinSetupScreen';

export const SETTINGS_ROUTES = [
  { name: 'PinSetup', getComponent: () => PinSetupScreen },
  { name: 'LockSettings', getComponent: () => LockSettingsScreen },
  { name: 'About', getComponent: () => AboutScreen },
  { name: 'Licenses', getComponent: () => LicensesScreen },
  {
    name: 'PrivacyPolicy',
    getComponent: () => DocumentScreen,
    initialParams: { textKey: 'privacyPolicy' },
  },
  {
    name: 'Terms',
    getComponent: () => DocumentScreen,
    initialParams: { textKey: 'terms' },
  },
];
