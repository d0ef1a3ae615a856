import ListTree from 'lucide-react-native/icons/list-tree';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import type { MainScreenProps } from '../../../shared/navigation/routes';
import {
  EmptyView,
  NotAllowedView,
  QueryView,
  Screen,
  ScreenHeader,
  useLastFoundResource,
} from '../../../shared/ui';
import { WorkItemEditor } from '../components/WorkItemEditor';
import { useEditedWorkItem } from '../hooks/useEditedWorkItem';

export function WorkItemEditorScreen({ route }: MainScreenProps<'WorkItemEditor'>): ReactElement {
  const { t } = useTranslation();
  const project = useCurrentProject();
  const query = useEditedWorkItem(route.params);
  const node = useLastFoundResource(query.data);
  const canEdit = project.role === 'admin' && !project.archived;

  if (canEdit && node) return <WorkItemEditor {...node} />;
  return (
    <Screen>
      <ScreenHeader variant="editor" title={t('workItems.fieldLabel')} />
      {canEdit ? (
        <QueryView query={query}>
          {() => (
            <EmptyView
              icon={ListTree}
              tone="gray"
              title={t('workItems.editor.missingTitle')}
              hint={t('workItems.editor.missingHint')}
            />
          )}
        </QueryView>
      ) : (
        <NotAllowedView
          hint={t(project.archived ? 'errors.project_archived' : 'workItems.adminOnly')}
        />
      )}
    </Screen>
  );
}
