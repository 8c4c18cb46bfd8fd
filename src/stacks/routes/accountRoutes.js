import { AccountScreen } from '../../screens/account/AccountScreen';
import { PaywallScreen } from '../../screens/account/PaywallScreen';
import { SignInScreen } from '../../screens/account/SignInScreen';

export const ACCOUNT_ROUTES = [
  { name: 'Account', getComponent: () => AccountScreen },
  { name: 'SignIn', getComponent: () => SignInScreen },
  {
    name: 'Paywall',
    getComponent: () => PaywallScreen,
    options: { animation: 'slide_from_bottom' },
  },
];
