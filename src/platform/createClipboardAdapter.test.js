import Clipboard from '@react-native-clipboard/clipboard';
import { createClipboardAdapter } from './createClipboardAdapter';

jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));

test('copies text', () => {
  createClipboardAdapter().setText('K7TM 4QXP');

  expect(Clipboard.setString).toHaveBeenCalledWith('K7TM 4QXP');
});
