import { starterProcesses } from './starterProcesses';

export const workProcesses = {
  title: 'Work processes',
  field: 'Work process',
  processCount_one: '{{count}} process',
  processCount_other: '{{count}} processes',
  checkpointCount_one: '{{count}} checkpoint',
  checkpointCount_other: '{{count}} checkpoints',
  measurementCount_one: '{{count}} measured item',
  measurementCount_other: '{{count}} measured items',
  search: 'Search processes',
  create: 'New process',
  edit: 'Edit process',
  saved: 'Process saved',
  briefing: 'Briefing text',
  notAllowed: 'Admins and supervisors keep the processes of an active project.',
  renameWarning: 'Teams and work items that name “{{name}}” will need to choose it again.',
  empty: {
    title: 'No work processes yet',
    hint: 'A process fills new records with its briefing text, checklist and limits.',
  },
  blank: {
    title: 'Only a name so far',
    hint: 'It has no briefing text, checklist or limits to fill new records with.',
  },
  missing: { title: 'This process is gone', hint: 'It was deleted from the project.' },
  creation: {
    fromLibrary: 'Start from the library',
    fromLibraryHint: 'Earthworks, paving, bridges and more',
    blank: 'Write your own',
    blankHint: 'Only the name is required',
  },
  library: {
    title: 'Starter processes',
    subtitle: 'Choose one to review and add',
    notice:
      'The limits are typical figures from site forms, not a standard. Your contract decides.',
    added: 'Added to this project',
    reviewTitle: 'Check each limit against your contract.',
    reviewMessage: 'Tap an item to change it or to fill in a missing limit.',
  },
  fields: {
    name: 'Process name',
    namePlaceholder: 'e.g. Pier column',
    method: 'Method',
    qualityRequirements: 'Quality requirements',
    safetyMeasures: 'Safety measures',
  },
  checkpoints: {
    title: 'Checklist',
    hint: 'Each is marked pass, fail or not applicable on site.',
    add: 'Add a checkpoint',
    row: 'Checkpoint {{number}}',
    remove: 'Remove checkpoint {{number}}',
  },
  parameterNames: {
    title: 'Method parameters',
    hint: 'The first piece records a value for each, such as the number of roller passes.',
    add: 'Add a parameter',
    row: 'Parameter {{number}}',
    remove: 'Remove parameter {{number}}',
  },
  errors: {
    nameRequired: 'Give the process a name.',
    listLimit: 'This list holds at most {{maxCount}} entries.',
  },
  starters: starterProcesses,
};
