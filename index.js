import 'react-native-get-random-values';
import './global.css';
import { API_URL, APP_LINK_HOST } from '@env';
import { registerApp } from './src/registerApp';

registerApp({ apiUrl: API_URL, appLinkHost: APP_LINK_HOST });
