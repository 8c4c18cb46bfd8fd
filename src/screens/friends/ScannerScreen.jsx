import { faKeyboard } from '@fortawesome/free-solid-svg-icons/faKeyboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ErrorIllustration from '../../../assets/art/illustrations/error.svg';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { usePlatform } from '../../context/ServicesContext';
import { useScanner } from '../../hooks/letters/useScanner';
import { getErrorMessage } from '../../localization/getErrorMessage';

function Viewfinder({ scanner }) {
  const { t } = useTranslation();
  const { CodeScanner } = usePlatform().views;

  return (
    <>
      <View className="min-h-[240px] grow items-center justify-center overflow-hidden rounded-card border border-border bg-scrim">
        <CodeScanner
          isActive={scanner.isActive}
          onScan={scanner.handleScan}
          onError={scanner.handleError}
        />
        <View
          className="aspect-square w-3/5 rounded-card border-[3px] border-white"
          style={{ pointerEvents: 'none' }}
        />
      </View>
      {scanner.error ? (
        <Banner
          tone="danger"
          message={getErrorMessage(scanner.error)}
          actionLabel={t('friends.scanner.again')}
          onAction={scanner.scanAgain}
        />
      ) : (
        <AppText
          color="textSecondary"
          aria-live="polite"
          className="px-4 py-2 text-center"
        >
          {t(
            scanner.isAdding
              ? 'friends.scanner.adding'
              : 'friends.scanner.hint',
          )}
        </AppText>
      )}
    </>
  );
}

export function ScannerScreen({ navigation }) {
  const { t } = useTranslation();
  const { system } = usePlatform();
  const returnToFriends = () => navigation.isFocused() && navigation.goBack();
  const scanner = useScanner({ onAdded: returnToFriends });
  const { status } = scanner;

  return (
    <Screen>
      <ScreenHeader title={t('friends.scanner.title')} />
      <ScreenScrollView
        footer={
          <Button
            label={t('friends.scanner.type')}
            icon={faKeyboard}
            variant="tonal"
            onPress={returnToFriends}
          />
        }
      >
        {status === 'ready' && <Viewfinder scanner={scanner} />}
        {(status === 'denied' || status === 'failed') && (
          <EmptyState
            Illustration={ErrorIllustration}
            title={t(`friends.scanner.${status}.title`)}
            message={t(`friends.scanner.${status}.message`)}
          >
            {status === 'denied' && (
              <Button
                label={t('common.openSettings')}
                onPress={() => system.openSettings()}
              />
            )}
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
