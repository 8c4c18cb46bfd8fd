import { EntryEditorScreen } from '../../screens/editor/EntryEditorScreen';
import { EntryReaderScreen } from '../../screens/reader/EntryReaderScreen';

export const EDITOR_ROUTES = [
  { name: 'EntryEditor', getComponent: () => EntryEditorScreen },
  {
    name: 'EntryReader',
    getComponent: () => EntryReaderScreen,
    // A swipe across the page opens the previous entry; the edge goes back.
    options: { fullScreenGestureEnabled: false },
  },
];
