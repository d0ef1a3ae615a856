import { useState } from 'react';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useServices } from '../../../shared/application/servicesContext';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import type { MainStackParams } from '../../../shared/navigation/routes';
import { useAccount } from '../../auth';
import { type EditorSession, startEditorSession } from '../infrastructure/editorSession';

interface EditorSessionState {
  recordId: string;
  session: EditorSession;
  reloadCount: number;
  reloadSession: () => void;
}

/** Reads the record once, and again only on request, so a pull never changes an open form. */
export function useEditorSession(params: MainStackParams['RecordEditor']): EditorSessionState {
  const { operatingSystem } = useServices();
  const workspace = useWorkspace();
  const project = useCurrentProject();
  const author = useAccount();
  const [recordId] = useState(() =>
    'recordId' in params ? params.recordId : operatingSystem.createUuid(),
  );
  const readSession = (): EditorSession =>
    startEditorSession(workspace, { ...params, recordId, project, author });
  const [session, setSession] = useState(readSession);
  const [reloadCount, setReloadCount] = useState(0);

  const reloadSession = (): void => {
    setSession(readSession());
    setReloadCount(reloadCount + 1);
  };

  return { recordId, session, reloadCount, reloadSession };
}
