import { useNavigation } from '@react-navigation/native';

import { useWorkspace } from '../../../shared/application/workspaceContext';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { useToast } from '../../../shared/ui';

/** Returns a function that runs `deleteCopy` and leaves the screen. */
export function useCopyDeletion(deleteCopy: (database: LocalDatabase) => void): () => void {
  const navigation = useNavigation();
  const toast = useToast();
  const { database, notifyDataChanged } = useWorkspace();
  return () => {
    try {
      deleteCopy(database);
      navigation.goBack();
      notifyDataChanged();
    } catch (error) {
      toast.showError(error);
    }
  };
}
