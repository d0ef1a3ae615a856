export const search = {
  title: 'Search',
  placeholder: 'Title, serial number or stake',
  introTitle: 'Search the whole project',
  introHint: 'Type part of a title, a serial number like FP-0013, or a stake like K7+380.',
  records: 'Records, latest first',
  recordsAtStake: 'Records that cover {{stake}}',
  searchStake: 'Search {{stake}}',
};
