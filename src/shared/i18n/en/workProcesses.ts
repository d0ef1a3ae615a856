export const workProcesses = {
  field: 'Work process',
};
