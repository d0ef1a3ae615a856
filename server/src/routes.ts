import { attachmentRoutes } from './attachments/routes.js';
import { authRoutes } from './auth/routes.js';
import { changeRoutes } from './changes/routes.js';
import { drawingRoutes } from './drawings/routes.js';
import { healthRoutes } from './health/routes.js';
import type { Route } from './http/route.js';
import { logEntryRoutes } from './log-entries/routes.js';
import { memberRoutes } from './members/routes.js';
import { passkeyRoutes } from './passkeys/routes.js';
import { projectRoutes } from './projects/routes.js';
import { recordRoutes } from './records/routes.js';
import { userRoutes } from './users/routes.js';
import { workItemImportRoutes } from './work-item-import/routes.js';
import { workItemRoutes } from './work-items/routes.js';
import { workProcessRoutes } from './work-processes/routes.js';
import { workTeamRoutes } from './work-teams/routes.js';

/** Every route of the API. Each entry becomes one OpenAPI tag. */
export const routesByResource: Record<string, Route[]> = {
  health: healthRoutes,
  auth: authRoutes,
  passkeys: passkeyRoutes,
  users: userRoutes,
  projects: projectRoutes,
  members: memberRoutes,
  workItems: workItemRoutes,
  workItemImport: workItemImportRoutes,
  workTeams: workTeamRoutes,
  workProcesses: workProcessRoutes,
  records: recordRoutes,
  attachments: attachmentRoutes,
  logEntries: logEntryRoutes,
  drawings: drawingRoutes,
  changes: changeRoutes,
};
