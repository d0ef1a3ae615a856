export const workItems = {};
