import FileSearch from 'lucide-react-native/icons/file-search';
import Lock from 'lucide-react-native/icons/lock';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../../shared/application/projectContext';
import { useWorkspace } from '../../../../shared/application/workspaceContext';
import { describeFailure } from '../../../../shared/i18n/describeError';
import { getTypedText } from '../../../../shared/infrastructure/outbox/getOperationText';
import {
  CopyableText,
  EmptyView,
  NotAllowedView,
  OUTBOX_STATE_STYLES,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  useToast,
} from '../../../../shared/ui';
import { AttachmentGallery } from '../../../attachments';
import type { EditorSession } from '../../infrastructure/editorSession';
import { discardRecordDraft, type RecordDraft } from '../../infrastructure/recordDrafts';
import { reopenSubmission } from '../../infrastructure/refusedSubmissions';
import { DiscardButton } from './DiscardButton';

const REASON_STYLES = {
  missing: { icon: FileSearch, tone: 'gray' },
  locked: { icon: Lock, tone: 'gray' },
  queued: OUTBOX_STATE_STYLES.pending,
  refused: OUTBOX_STATE_STYLES.failed,
} as const;

interface BlockedEditorProps extends Extract<EditorSession, { status: 'blocked' }> {
  recordId: string;
  onReload: () => void;
}

function BlockReasonView({ reason, state, recordId, onReload }: BlockedEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const toast = useToast();
  const projectId = useCurrentProject().id;

  if (reason === 'archived') return <NotAllowedView hint={describeFailure('project_archived')} />;
  if (reason === 'contractorOnly' || reason === 'supervisorOnly') {
    return <NotAllowedView hint={t(`records.editor.blocked.${reason}`)} />;
  }

  const correctSubmission = (): void => {
    try {
      if (state.outboxItem) reopenSubmission(workspace, state.outboxItem);
      onReload();
    } catch (error) {
      toast.showError(error);
    }
  };
  const viewRecord = (): void =>
    navigation.dispatch(StackActions.popTo('RecordDetail', { projectId, recordId }));
  const action =
    reason === 'refused'
      ? { label: t('records.editor.blocked.correct'), onPress: correctSubmission }
      : { label: t('records.editor.blocked.view'), onPress: viewRecord };

  return (
    <EmptyView
      {...REASON_STYLES[reason]}
      title={t(`records.editor.blocked.${reason}.title`)}
      hint={t(`records.editor.blocked.${reason}.hint`)}
      action={state.content ? action : undefined}
    />
  );
}

/** Says why a record cannot be edited. A draft that can no longer be submitted stays copyable. */
export function BlockedEditor(props: BlockedEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const toast = useToast();
  const { draft } = props.state;

  const deleteAndClose = (deletedDraft: RecordDraft): void => {
    try {
      discardRecordDraft(workspace, deletedDraft);
      navigation.goBack();
    } catch (error) {
      toast.showError(error);
    }
  };

  return (
    <Screen>
      <ScreenHeader
        variant="editor"
        title={t(props.type ? `records.types.${props.type}.name` : 'records.editor.fallbackTitle')}
      >
        {draft && <DiscardButton kind="deleteDraft" onConfirm={() => deleteAndClose(draft)} />}
      </ScreenHeader>
      <ScreenScrollView>
        <BlockReasonView {...props} />
        {draft && (
          <>
            <AttachmentGallery files={draft.values.files} />
            <CopyableText label={t('sync.conflict.yourText')} text={getTypedText(draft.values)} />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
