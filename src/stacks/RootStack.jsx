import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { WELCOME_SEEN_SETTING } from '../constants/onboarding';
import { useServices } from '../context/ServicesContext';
import { JOURNAL_ROUTES } from './routes/journalRoutes';
import { EDITOR_ROUTES } from './routes/editorRoutes';
import { EXPORT_ROUTES } from './routes/exportRoutes';
import { FAVORITES_ROUTES } from './routes/favoritesRoutes';
import { FOCUS_ROUTES } from './routes/focusRoutes';
import { ISLAND_ROUTES } from './routes/islandRoutes';
import { SETTINGS_ROUTES } from './routes/settingsRoutes';
import { ACCOUNT_ROUTES } from './routes/accountRoutes';
import { LETTERS_ROUTES } from './routes/lettersRoutes';
import { TabStack } from './TabStack';

const Stack = createNativeStackNavigator();

// Routes name their screen in `getComponent`, which Metro evaluates on first
// use. None is a native modal, because that would cover the Lock Gate on iOS.
const ROUTES = [
  ...JOURNAL_ROUTES,
  ...EDITOR_ROUTES,
  ...FAVORITES_ROUTES,
  ...FOCUS_ROUTES,
  ...ISLAND_ROUTES,
  ...SETTINGS_ROUTES,
  ...EXPORT_ROUTES,
  ...ACCOUNT_ROUTES,
  ...LETTERS_ROUTES,
];

export function RootStack() {
  const { settings } = useServices();

  return (
    <Stack.Navigator
      initialRouteName={settings.get(WELCOME_SEEN_SETTING) ? 'Tabs' : 'Welcome'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Tabs" component={TabStack} />
      {ROUTES.map(route => (
        <Stack.Screen key={route.name} {...route} />
      ))}
    </Stack.Navigator>
  );
}
