export const assistantSettings = {};
