import 'react-native-get-random-values';
import '../global.css';
import { APP_LINK_HOST, DEV_API_URL } from '@env';
import { registerApp } from '../src/registerApp';
import { createFakeBilling } from './fakeBilling';
import { createFakePush } from './fakePush';

registerApp({
  apiUrl: DEV_API_URL || 'http://localhost:8080',
  appLinkHost: APP_LINK_HOST,
  factoryOverrides: { billing: createFakeBilling, push: createFakePush },
});
