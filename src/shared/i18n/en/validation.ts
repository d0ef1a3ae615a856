export const validation = {
  email: 'Enter an e-mail address like name@company.com.',
  number: 'Enter a number, like 12.5.',
  numberRequired: 'Enter a number.',
  stakeFormat: 'Write the stake like K12+340.',
  stakeOrder: 'The end stake can’t be before {{stake}}.',
  stakeRequired: 'Enter the stake, like K12+340.',
  stakeSuggestion: 'The metres need three digits. Did you mean {{suggestion}}?',
  tooLong: 'Use at most {{maxLength}} characters. This has {{length}}.',
};
