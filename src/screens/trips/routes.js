export const tripRoutes = [];
