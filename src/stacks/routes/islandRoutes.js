import { SpeciesScreen } from '../../screens/garden/SpeciesScreen';
import { ThemePreviewScreen } from '../../screens/island/ThemePreviewScreen';
import { ThemesScreen } from '../../screens/island/ThemesScreen';
import { WelcomeScreen } from '../../screens/island/WelcomeScreen';
import { PostcardScreen } from '../../screens/postcard/PostcardScreen';
import { PostcardsScreen } from '../../screens/postcard/PostcardsScreen';

export const ISLAND_ROUTES = [
  { name: 'Welcome', getComponent: () => WelcomeScreen },
  { name: 'Themes', getComponent: () => ThemesScreen },
  {
    name: 'ThemePreview',
    getComponent: () => ThemePreviewScreen,
    options: { animation: 'fade' },
  },
  { name: 'Species', getComponent: () => SpeciesScreen },
  { name: 'Postcard', getComponent: () => PostcardScreen },
  { name: 'Postcards', getComponent: () => PostcardsScreen },
];
