import { useCallback, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastProvider } from './components/overlays/ToastProvider';
import { APPEARANCE_SETTING } from './constants/theme';
import { QueryProvider } from './context/QueryProvider';
import { PlatformContext, ServicesContext } from './context/ServicesContext';
import { ThemeProvider } from './context/ThemeContext';
import { useSetting } from './hooks/useSetting';
import { i18n } from './localization/i18n';
import { ErrorScreen } from './screens/error/ErrorScreen';
import { LockGate } from './screens/lock/LockGate';
import { Navigation } from './stacks/Navigation';

function LoadedApp() {
  const [appearance] = useSetting(APPEARANCE_SETTING);

  return (
    <ThemeProvider appearance={appearance}>
      <ErrorBoundary FallbackComponent={ErrorScreen}>
        <ToastProvider>
          <QueryProvider>
            <LockGate>
              <Navigation />
            </LockGate>
          </QueryProvider>
        </ToastProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

/** The splash screen stays up until `loadServices` settles. */
export function App({ platform, loadServices }) {
  const { SafeAreaProvider } = platform.views;
  const [{ services, error }, setLaunch] = useState({});

  const launchApp = useCallback(async () => {
    try {
      setLaunch({ services: await loadServices() });
    } catch (launchError) {
      setLaunch({ error: launchError });
    }
  }, [loadServices]);

  useEffect(() => {
    launchApp();
  }, [launchApp]);

  useEffect(() => {
    if (services || error) {
      platform.system.hideSplash();
    }
  }, [services, error, platform]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <PlatformContext value={platform}>
            {services && (
              <ServicesContext value={services}>
                <LoadedApp />
              </ServicesContext>
            )}
            {error && (
              <ThemeProvider>
                <ErrorScreen
                  title={i18n.t('errorState.startupTitle')}
                  error={error}
                  resetErrorBoundary={launchApp}
                />
              </ThemeProvider>
            )}
          </PlatformContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
