import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useAccount } from '../../../hooks/account/useAccount';

export function AccountRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, account } = useAccount();
  const values = {
    signedOut: t('signIn.title'),
    signedIn: account?.displayName,
    expired: t('signIn.again'),
  };

  return (
    <ListRow
      icon={faUser}
      title={t('account.title')}
      value={values[state]}
      onPress={() => navigation.navigate(account ? 'Account' : 'SignIn')}
    />
  );
}
