import { faApple } from '@fortawesome/free-brands-svg-icons/faApple';
import { faGoogle } from '@fortawesome/free-brands-svg-icons/faGoogle';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FriendsIllustration from '../../../../assets/art/illustrations/empty-friends.svg';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { getErrorMessage } from '../../../localization/getErrorMessage';
import { LegalLinks } from './LegalLinks';
import { SignInIntro } from './SignInIntro';

const PROVIDER_ICONS = { apple: faApple, google: faGoogle };

export function EmailStep({
  email,
  onChangeEmail,
  codeRequest,
  providerSignIn,
}) {
  const { t } = useTranslation();
  const isBusy = codeRequest.isPending || providerSignIn.isPending;

  function requestCode() {
    if (!isBusy) {
      providerSignIn.reset();
      codeRequest.mutate(email);
    }
  }

  function signInWithProvider(provider) {
    if (!isBusy) {
      codeRequest.reset();
      providerSignIn.mutate(provider);
    }
  }

  return (
    <>
      <SignInIntro
        Illustration={FriendsIllustration}
        title={t('signIn.heading')}
        message={t('signIn.message')}
      />
      <TextField
        label={t('signIn.emailLabel')}
        placeholder={t('signIn.emailPlaceholder')}
        icon={faEnvelope}
        value={email}
        error={codeRequest.error && getErrorMessage(codeRequest.error)}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={text => {
          onChangeEmail(text);
          if (codeRequest.error) {
            codeRequest.reset();
          }
        }}
        onSubmitEditing={requestCode}
      />
      <Button
        label={t('signIn.sendCode')}
        isLoading={codeRequest.isPending}
        onPress={requestCode}
      />
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-border" />
        <AppText variant="caption" color="textMuted">
          {t('signIn.or')}
        </AppText>
        <View className="h-px flex-1 bg-border" />
      </View>
      {providerSignIn.error && (
        <Banner tone="danger" message={getErrorMessage(providerSignIn.error)} />
      )}
      {Object.entries(PROVIDER_ICONS).map(([provider, icon]) => (
        <Button
          key={provider}
          variant="outline"
          icon={icon}
          isIconRequired
          label={t('signIn.continueWith', {
            provider: t(`signIn.providers.${provider}`),
          })}
          isLoading={
            providerSignIn.isPending && providerSignIn.variables === provider
          }
          onPress={() => signInWithProvider(provider)}
        />
      ))}
      <View className="grow justify-end pt-2">
        <LegalLinks note={t('signIn.promise')} />
      </View>
    </>
  );
}
