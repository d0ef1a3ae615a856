export const inspections = {};
