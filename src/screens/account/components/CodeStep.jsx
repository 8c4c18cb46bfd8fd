import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import LetterIllustration from '../../../../assets/art/illustrations/empty-letters.svg';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { SIGN_IN_CODE_LENGTH } from '../../../constants/account';
import { useCodeChallenge } from '../../../hooks/account/useSignIn';
import { getErrorMessage } from '../../../localization/getErrorMessage';
import { CodeInput } from './CodeInput';
import { SignInIntro } from './SignInIntro';

// After any other failure the same code may still work, so it stays.
const REFUSED_CODE_ERRORS = ['code_incorrect', 'code_expired'];

export function CodeStep({ challenge, onSignedIn }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const [code, setCode] = useState('');
  const { verification, resending } = useCodeChallenge(challenge);
  const error = verification.error ?? resending.error;

  function clearCode() {
    inputRef.current.setValue('');
    inputRef.current.focus();
  }

  function verifyCode(filledCode) {
    if (!verification.isPending) {
      resending.reset();
      verification.mutate(filledCode, {
        onSuccess: onSignedIn,
        onError: failure =>
          REFUSED_CODE_ERRORS.includes(failure.code) && clearCode(),
      });
    }
  }

  function resendCode() {
    verification.reset();
    resending.mutate(undefined, { onSuccess: clearCode });
  }

  const hint = t(resending.isSuccess ? 'signIn.resent' : 'signIn.lifetime');
  return (
    <>
      <SignInIntro
        Illustration={LetterIllustration}
        title={t('signIn.checkEmail')}
        message={
          challenge.provider
            ? t('signIn.sentToLink', {
                provider: t(`signIn.providers.${challenge.provider}`),
              })
            : t('signIn.sentTo')
        }
        email={challenge.email}
      />
      <CodeInput
        ref={inputRef}
        hasError={REFUSED_CODE_ERRORS.includes(error?.code) && code === ''}
        onChange={setCode}
        onFilled={verifyCode}
      />
      <AppText
        role={error ? 'alert' : undefined}
        aria-live="polite"
        variant="caption"
        color={error ? 'danger' : 'textMuted'}
        className="text-center"
      >
        {error ? getErrorMessage(error) : hint}
      </AppText>
      <View className="mt-1 gap-1">
        <Button
          label={t('signIn.title')}
          disabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => verifyCode(code)}
        />
        <Button
          label={t('signIn.resend')}
          variant="text"
          size="medium"
          disabled={verification.isPending}
          isLoading={resending.isPending}
          onPress={resendCode}
        />
      </View>
    </>
  );
}
