import { StackActions, useNavigation } from '@react-navigation/native';

import { useCurrentProject } from '../../../shared/application/projectContext';

/** Returns a function that opens a record's detail screen, also on top of another record's. */
export function useRecordOpening(): (recordId: string) => void {
  const navigation = useNavigation();
  const projectId = useCurrentProject().id;
  return recordId => {
    // After the first of two quick taps, this screen is no longer focused.
    if (!navigation.isFocused()) return;
    navigation.dispatch(StackActions.push('RecordDetail', { projectId, recordId }));
  };
}
