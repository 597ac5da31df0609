export const reminderResources = [];
