export const alerts = {
  overdue: { title: 'Instruction {{serialNo}} is overdue', body: '{{title}} · {{projectName}}' },
  failing: { title: 'An upload keeps failing', body: '“{{title}}” is still only on this phone.' },
  refused: {
    title: 'An upload was refused',
    body: '“{{title}}” can’t upload until you look at it.',
  },
  offline: {
    title: 'Your work hasn’t uploaded yet',
    body: '“{{title}}” has waited an hour. Open Kilopost when you have a signal.',
  },
};
