import { EDITOR_SCREEN_OPTIONS } from '../../constants/screenOptions';
import { DocumentEditorScreen } from './DocumentEditorScreen';
import { DocumentScreen } from './DocumentScreen';
import { ScanScreen } from './ScanScreen';

export const documentRoutes = [
  { name: 'Document', component: DocumentScreen },
  { name: 'DocumentEditor', component: DocumentEditorScreen, options: EDITOR_SCREEN_OPTIONS },
  { name: 'Scan', component: ScanScreen, options: EDITOR_SCREEN_OPTIONS },
];
