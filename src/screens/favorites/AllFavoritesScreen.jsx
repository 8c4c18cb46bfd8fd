import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { FavoriteList } from './components/FavoriteList';
import { NoFavorites } from './components/NoFavorites';

export function AllFavoritesScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('favorites.all')} />
      <FavoriteList emptyState={<NoFavorites />} />
    </Screen>
  );
}
