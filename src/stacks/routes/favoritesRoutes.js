import { AllFavoritesScreen } from '../../screens/favorites/AllFavoritesScreen';
import { ArrangeCollectionsScreen } from '../../screens/favorites/ArrangeCollectionsScreen';
import { CollectionEntryPickerScreen } from '../../screens/favorites/CollectionEntryPickerScreen';
import { CollectionScreen } from '../../screens/favorites/CollectionScreen';
import { FavoritesScreen } from '../../screens/favorites/FavoritesScreen';

export const FAVORITES_ROUTES = [
  { name: 'Favorites', getComponent: () => FavoritesScreen },
  { name: 'AllFavorites', getComponent: () => AllFavoritesScreen },
  { name: 'ArrangeCollections', getComponent: () => ArrangeCollectionsScreen },
  { name: 'Collection', getComponent: () => CollectionScreen },
  {
    name: 'CollectionEntryPicker',
    getComponent: () => CollectionEntryPickerScreen,
  },
];
