import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Gradient } from './Gradient';
import { AudioPlayer } from './AudioPlayer';
import { PdfViewer } from './PdfViewer';
import { CodeScanner } from './CodeScanner';
import { DateTimePicker } from './DateTimePicker';

export const PHONE_VIEWS = {
  AudioPlayer,
  CodeScanner,
  DateTimePicker,
  Gradient,
  PdfViewer,
  SafeAreaProvider,
};
