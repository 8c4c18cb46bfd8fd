import Clipboard from '@react-native-clipboard/clipboard';

export function createClipboardAdapter() {
  return { setText: text => Clipboard.setString(text) };
}
