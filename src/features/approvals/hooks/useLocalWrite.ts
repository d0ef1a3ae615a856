import { useWorkspace } from '../../../shared/application/workspaceContext';
import type { Workspace } from '../../../shared/infrastructure/openWorkspace';
import { useToast } from '../../../shared/ui';

/** Returns a function that runs a write to the phone's database, and shows its error in a toast. */
export function useLocalWrite(): (write: (workspace: Workspace) => void) => void {
  const workspace = useWorkspace();
  const toast = useToast();
  return write => {
    try {
      write(workspace);
    } catch (error) {
      toast.showError(error);
    }
  };
}
