export const taxScaleRoutes = [];
