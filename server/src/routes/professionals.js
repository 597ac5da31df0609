export const professionalRoutes = [];
