export const chargePointRoutes = [];
