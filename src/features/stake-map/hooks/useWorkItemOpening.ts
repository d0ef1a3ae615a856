import { StackActions, useNavigation } from '@react-navigation/native';

import { useCurrentProject } from '../../../shared/application/projectContext';

/** Returns a function that opens a work item's page, also on top of its parent's. */
export function useWorkItemOpening(): (workItemId: string) => void {
  const navigation = useNavigation();
  const projectId = useCurrentProject().id;
  return workItemId => {
    if (navigation.isFocused())
      navigation.dispatch(StackActions.push('WorkItem', { projectId, workItemId }));
  };
}
