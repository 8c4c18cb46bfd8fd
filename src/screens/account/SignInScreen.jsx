import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useAccount } from '../../hooks/account/useAccount';
import { useSignIn } from '../../hooks/account/useSignIn';
import { useBackHandler } from '../../hooks/useBackHandler';
import { CodeStep } from './components/CodeStep';
import { EmailStep } from './components/EmailStep';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { account } = useAccount();
  const [email, setEmail] = useState(account?.email ?? '');

  function closeScreen() {
    // The user may have left while the request was running.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const { challenge, cancelChallenge, codeRequest, providerSignIn } = useSignIn(
    { onSignedIn: closeScreen },
  );
  useBackHandler(challenge !== null, cancelChallenge);

  return (
    <Screen>
      <ScreenHeader
        title={t('signIn.title')}
        leading={
          <IconButton
            icon={faArrowLeft}
            label={t('common.back')}
            onPress={challenge ? cancelChallenge : closeScreen}
          />
        }
      />
      <ScreenScrollView>
        {challenge ? (
          <CodeStep challenge={challenge} onSignedIn={closeScreen} />
        ) : (
          <EmailStep
            email={email}
            onChangeEmail={setEmail}
            codeRequest={codeRequest}
            providerSignIn={providerSignIn}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
