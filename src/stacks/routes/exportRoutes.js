import { ExportScreen } from '../../screens/export/ExportScreen';
import { PdfPreviewScreen } from '../../screens/export/PdfPreviewScreen';

export const EXPORT_ROUTES = [
  { name: 'Export', getComponent: () => ExportScreen },
  { name: 'PdfPreview', getComponent: () => PdfPreviewScreen },
];
