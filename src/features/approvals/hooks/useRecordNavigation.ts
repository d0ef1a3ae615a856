import { useNavigation } from '@react-navigation/native';

import { useCurrentProject } from '../../../shared/application/projectContext';
import type { RecordType } from '../../../shared/domain/models';
import type { RecordPreset } from '../../../shared/navigation/routes';

interface RecordNavigation {
  openEditor: () => void;
  openReply: () => void;
  openDocument: () => void;
  copyToDraft: (type: RecordType) => void;
  raiseInstruction: () => void;
}

/** The screens that a record leads to. */
export function useRecordNavigation(recordId: string): RecordNavigation {
  const navigation = useNavigation();
  const projectId = useCurrentProject().id;
  const startRecord = (type: RecordType, preset: RecordPreset): void => {
    // After the first of two quick taps, this screen is no longer focused.
    if (navigation.isFocused()) navigation.navigate('RecordEditor', { projectId, type, preset });
  };

  return {
    openEditor: () => navigation.navigate('RecordEditor', { projectId, recordId }),
    openReply: () => navigation.navigate('InstructionReply', { projectId, recordId }),
    openDocument: () => navigation.navigate('QcDocument', { projectId, recordId }),
    copyToDraft: type => startRecord(type, { copiedRecordId: recordId }),
    raiseInstruction: () => startRecord('instruction', { sourceRecordId: recordId }),
  };
}
