import { createContext } from 'react';

import type { Workspace } from '../infrastructure/openWorkspace';
import { useRequiredContext } from './useRequiredContext';

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  return useRequiredContext(WorkspaceContext, 'WorkspaceProvider');
}
