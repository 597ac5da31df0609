import { ExportScreen } from './ExportScreen';
import { ImportRowsScreen } from './ImportRowsScreen';
import { ImportScreen } from './ImportScreen';

export const importExportRoutes = [
  { name: 'Import', component: ImportScreen },
  { name: 'ImportRows', component: ImportRowsScreen },
  { name: 'Export', component: ExportScreen },
];
