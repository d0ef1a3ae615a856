export const workTeams = {};
