import { Gradient } from './Gradient';
import { AudioPlayer } from './AudioPlayer';
import { PdfViewer } from './PdfViewer';
import { SafeAreaProvider } from './SafeAreaProvider';
import { CodeScanner } from './CodeScanner';
import { DateTimePicker } from './DateTimePicker';

export const STAND_IN_VIEWS = {
  AudioPlayer,
  CodeScanner,
  DateTimePicker,
  Gradient,
  PdfViewer,
  SafeAreaProvider,
};
