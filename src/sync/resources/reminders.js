export const reminderResources = {};
