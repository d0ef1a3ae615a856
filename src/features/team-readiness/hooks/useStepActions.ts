import { useNavigation } from '@react-navigation/native';

import { useCurrentProject } from '../../../shared/application/projectContext';
import {
  canCreateRecord,
  type ReadinessStep,
  type TeamReadinessRow,
  useRecordOpening,
} from '../../records';

interface StepActions {
  canStart: boolean;
  openStep: (step: ReadinessStep) => void;
  startStep: (type: ReadinessStep['type'], attendees?: string[]) => void;
}

export function useStepActions({ processName, teamName }: TeamReadinessRow): StepActions {
  const navigation = useNavigation();
  const { id: projectId, role, archived } = useCurrentProject();
  const openRecord = useRecordOpening();
  return {
    canStart: !archived && canCreateRecord(role, 'briefing'),
    openStep: ({ state, recordId }) => {
      if (recordId === null) return;
      if (state === 'draft') navigation.navigate('RecordEditor', { projectId, recordId });
      else openRecord(recordId);
    },
    startStep: (type, attendees) => {
      const preset = { workProcess: processName, teamName, attendees };
      navigation.navigate('RecordEditor', { projectId, type, preset });
    },
  };
}
