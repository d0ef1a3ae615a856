import { alerts } from './alerts';
import { approvals } from './approvals';
import { attachments } from './attachments';
import { auth } from './auth';
import { briefing } from './briefing';
import { common } from './common';
import { dates } from './dates';
import { documents } from './documents';
import { drawings } from './drawings';
import { errors } from './errors';
import { firstPiece } from './firstPiece';
import { home } from './home';
import { inspections } from './inspections';
import { log } from './log';
import { measurements } from './measurements';
import { members } from './members';
import { passkeys } from './passkeys';
import { profile } from './profile';
import { projects } from './projects';
import { readiness } from './readiness';
import { records } from './records';
import { search } from './search';
import { stakeMap } from './stakeMap';
import { supervision } from './supervision';
import { sync } from './sync';
import { validation } from './validation';
import { workItemImport } from './workItemImport';
import { workItems } from './workItems';
import { workProcesses } from './workProcesses';
import { workTeams } from './workTeams';

export const en = {
  alerts,
  approvals,
  attachments,
  auth,
  briefing,
  common,
  dates,
  documents,
  drawings,
  errors,
  firstPiece,
  home,
  inspections,
  log,
  measurements,
  members,
  passkeys,
  profile,
  projects,
  readiness,
  records,
  search,
  stakeMap,
  supervision,
  sync,
  validation,
  workItemImport,
  workItems,
  workProcesses,
  workTeams,
};

/** Every language has exactly these keys. */
export type Translations = typeof en;
