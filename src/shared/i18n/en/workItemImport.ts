export const workItemImport = {};
