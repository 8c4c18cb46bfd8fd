import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Gradient } from './Gradient';
import { AudioPlayer } from './AudioPlayer';
import { PdfViewer } from './PdfViewer';
import { CodeScanner } from './CodeScanner';
import { DateTimePicker } from './DateTimePicker';

// Metro evaluates a named import where it is used, so a getter keeps its
// view's library out of the launch.
export const PHONE_VIEWS = {
  Gradient,
  SafeAreaProvider,
  get AudioPlayer() {
    return AudioPlayer;
  },
  get CodeScanner() {
    return CodeScanner;
  },
  get DateTimePicker() {
    return DateTimePicker;
  },
  get PdfViewer() {
    return PdfViewer;
  },
};
