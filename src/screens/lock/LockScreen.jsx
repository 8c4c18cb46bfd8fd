import { faFaceSmile } from '@fortawesome/free-regular-svg-icons/faFaceSmile';
import { faFingerprint } from '@fortawesome/free-solid-svg-icons/faFingerprint';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppIcon from '../../../assets/art/brand/app-icon.svg';
import LockIllustration from '../../../assets/art/illustrations/privacy-lock.svg';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { FocusedStatusBar } from '../../components/FocusedStatusBar';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { BIOMETRICS_SETTING } from '../../constants/lock';
import { useToast } from '../../context/FeedbackContext';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useLockMethods, usePinReset } from '../../hooks/lock/useLock';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useSetting } from '../../hooks/useSetting';
import { PinPad } from './components/PinPad';

const APP_ICON_SIZE = 72;

export function LockScreen() {
  const { t } = useTranslation();
  const { lock, platform } = useServices();
  const { isDark } = useTheme();
  const isShort = useIsShortScreen();
  const showToast = useToast();
  const [usesBiometrics] = useSetting(BIOMETRICS_SETTING);
  const { data: methods, error, refetch } = useLockMethods();
  const resetPin = usePinReset(() =>
    showToast({ message: t('lock.reset.done') }),
  );
  const offersBiometrics = Boolean(
    usesBiometrics && methods?.pinLength && methods.biometryType,
  );

  const promptBiometrics = useCallback(
    () =>
      lock.unlockWithBiometrics({
        message: t('lock.prompt'),
        cancelLabel: t('lock.usePin'),
      }),
    [lock, t],
  );

  useEffect(() => {
    if (offersBiometrics) {
      promptBiometrics();
    }
  }, [offersBiometrics, promptBiometrics]);

  // Back must not reach the hidden screens.
  useBackHandler(true, platform.system.leaveApp);

  const biometricsKey = offersBiometrics && {
    icon: methods.biometryType === 'FaceID' ? faFaceSmile : faFingerprint,
    label: t(`lock.unlockWith.${methods.biometryType}`),
    onPress: promptBiometrics,
  };

  return (
    <Screen>
      <FocusedStatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ScreenScrollView>
        {error && <ErrorState error={error} onRetry={refetch} />}
        {methods?.pinLength === null && (
          <EmptyState
            Illustration={LockIllustration}
            title={t('lock.missingPin.title')}
            message={t('lock.missingPin.message')}
          >
            <Button label={t('lock.missingPin.action')} onPress={resetPin} />
          </EmptyState>
        )}
        {methods?.pinLength > 0 && (
          <PinPad
            title={t('lock.title')}
            message={t('lock.enterPin')}
            pinLength={methods.pinLength}
            onSubmit={lock.unlockWithPin}
            extraKey={biometricsKey}
            emblem={
              !isShort && (
                <View className="mb-5 overflow-hidden rounded-input">
                  <AppIcon width={APP_ICON_SIZE} height={APP_ICON_SIZE} />
                </View>
              )
            }
          />
        )}
        {(error || methods?.pinLength > 0) && (
          <Button
            label={t('lock.forgotten')}
            variant="text"
            size="medium"
            onPress={resetPin}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
