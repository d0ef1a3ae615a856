export const stakeMap = {};
