export const partRoutes = [];
