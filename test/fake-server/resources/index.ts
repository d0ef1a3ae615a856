import type { Handlers } from '../operations';
import { attachmentHandlers } from './attachments';
import { authHandlers } from './auth';
import { changeHandlers } from './changes';
import { drawingHandlers } from './drawings';
import { logEntryHandlers } from './logEntries';
import { memberHandlers } from './members';
import { passkeyHandlers } from './passkeys';
import { projectHandlers } from './projects';
import { recordActionHandlers } from './recordActions';
import { recordHandlers } from './records';
import { teamAndProcessHandlers } from './teamsAndProcesses';
import { userHandlers } from './users';
import { workItemImportHandlers } from './workItemImport';
import { workItemHandlers } from './workItems';

export const HANDLERS: Handlers = {
  getHealth: () => ({ status: 'ok' }),
  ...attachmentHandlers,
  ...authHandlers,
  ...changeHandlers,
  ...drawingHandlers,
  ...logEntryHandlers,
  ...memberHandlers,
  ...passkeyHandlers,
  ...projectHandlers,
  ...recordActionHandlers,
  ...recordHandlers,
  ...teamAndProcessHandlers,
  ...userHandlers,
  ...workItemHandlers,
  ...workItemImportHandlers,
};
