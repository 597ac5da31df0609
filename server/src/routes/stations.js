export const stationRoutes = [];
