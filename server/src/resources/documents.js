export const documentResources = [];
