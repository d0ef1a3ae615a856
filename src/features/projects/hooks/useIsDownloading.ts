import { useCurrentProject } from '../../../shared/application/projectContext';
import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { getDownloadFraction } from '../infrastructure/downloadProgress';

/** Returns true until the current project's first sync ends, before which any list may be incomplete. */
export function useIsDownloading(): boolean {
  const project = useCurrentProject();
  const { data: isDownloading = false } = useLocalQuery(
    ['isDownloading', project],
    database => getDownloadFraction(database, project) !== null,
  );
  return isDownloading;
}
