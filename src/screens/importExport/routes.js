export const importExportRoutes = [];
