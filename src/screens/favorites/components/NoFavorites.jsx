import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyIllustration from '../../../../assets/art/illustrations/empty-favorites.svg';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';

export function NoFavorites({ children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      Illustration={EmptyIllustration}
      title={t('favorites.empty.title')}
      message={t('favorites.empty.message')}
    >
      <Button
        label={t('favorites.empty.action')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Journal' })}
      />
      {children}
    </EmptyState>
  );
}
