export const search = {
  title: 'Search',
  placeholder: 'Title, serial number or stake',
  introTitle: 'Search the whole project',
  introHint:
    'Type part of a title or work item, a serial number like FP-0013, or a stake like K7+380.',
  workItems: 'Work items',
  records: 'Records, latest first',
  recordsAtStake: 'Records that cover {{stake}}',
  restart: 'New search',
  searchStake: 'Search {{stake}}',
};
