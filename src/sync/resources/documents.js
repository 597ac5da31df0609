export const documentResources = {};
