export const workProcesses = {};
