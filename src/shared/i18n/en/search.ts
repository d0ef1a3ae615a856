export const search = {
  title: 'Search',
  placeholder: 'Title, number or stake',
  examples: {
    title: 'Search the whole project by',
    words: { title: 'Words', hint: 'Part of a title or a work item’s name' },
    serial: { title: 'Serial number', hint: 'FP-0013, or just fp13' },
    stake: { title: 'Stake', hint: 'K7+380, or AK0+120 on ramp A' },
  },
  workItems: 'Work items',
  records: 'Records, latest first',
  recordsAtStake: 'Records that cover {{stake}}',
  restart: 'New search',
  searchStake: 'Search {{stake}}',
};
