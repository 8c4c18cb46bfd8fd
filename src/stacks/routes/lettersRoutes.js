import { BlockedScreen } from '../../screens/friends/BlockedScreen';
import { FriendsScreen } from '../../screens/friends/FriendsScreen';
import { ScannerScreen } from '../../screens/friends/ScannerScreen';
import { ComposeScreen } from '../../screens/letters/ComposeScreen';
import { LetterReaderScreen } from '../../screens/letters/LetterReaderScreen';
import { LettersScreen } from '../../screens/letters/LettersScreen';

export const LETTERS_ROUTES = [
  { name: 'Letters', getComponent: () => LettersScreen },
  { name: 'LetterReader', getComponent: () => LetterReaderScreen },
  {
    name: 'Compose',
    getComponent: () => ComposeScreen,
    options: { animation: 'slide_from_bottom' },
  },
  { name: 'Friends', getComponent: () => FriendsScreen },
  { name: 'Blocked', getComponent: () => BlockedScreen },
  { name: 'Scanner', getComponent: () => ScannerScreen },
];
