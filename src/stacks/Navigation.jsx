import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { ConfirmProvider } from '../components/overlays/ConfirmProvider';
import { OverlayHost } from '../components/overlays/Overlay';
import { ToastOutlet } from '../components/overlays/ToastProvider';
import { useTheme } from '../context/ThemeContext';
import { AccountHost } from '../screens/account/AccountHost';
import { FocusHost } from '../screens/focus/FocusHost';
import { LettersHost } from '../screens/letters/LettersHost';
import { RootStack } from './RootStack';

/** The navigator, its overlays, and the hosts that act from any screen. */
export function Navigation() {
  const { colors, isDark } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <OverlayHost>
        <ConfirmProvider>
          <RootStack />
          {isReady && (
            <>
              <FocusHost />
              <AccountHost />
              <LettersHost />
            </>
          )}
        </ConfirmProvider>
      </OverlayHost>
      <ToastOutlet />
    </NavigationContainer>
  );
}
