import { StackActions, useNavigation } from '@react-navigation/native';
import type { FormikHelpers, FormikProps } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { sendWrite } from '../../../shared/application/sendWrite';
import { useServices } from '../../../shared/application/servicesContext';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import type { Drawing } from '../../../shared/domain/models';
import { describeFailure, UserFacingError } from '../../../shared/i18n/describeError';
import type { FailureCode } from '../../../shared/infrastructure/outbox/operations';
import type { OutboxRequest } from '../../../shared/infrastructure/outbox/outboxStore';
import { useSchemaForm, useSheet, useToast } from '../../../shared/ui';
import { useAccount } from '../../auth';
import {
  createDrawingFormSchema,
  type DrawingFields,
  type DrawingFormValues,
} from '../domain/drawingForm';
import { type DrawingRevision, getRevisionTitle, selectRevisions } from '../domain/drawingRegister';

const FIELD_BY_FAILURE_CODE: Partial<Record<FailureCode, keyof DrawingFormValues>> = {
  duplicate_drawing_revision: 'revision',
  drawing_revision_outdated: 'revision',
  file_invalid: 'file',
  file_missing: 'file',
  file_too_large: 'file',
};

export interface DrawingUploadOptions {
  /** Every revision of the project, from a live query. */
  register: DrawingRevision[];
  initialValues: DrawingFormValues;
  /** The refused upload that this one replaces. */
  refusedDrawingId?: string;
}

interface DrawingUpload {
  drawingId: string;
  form: FormikProps<DrawingFormValues>;
  /** The latest revision of the number in the form. */
  supersededRevision?: DrawingRevision;
  confirmSheet: { isVisible: boolean; onClose: () => void; onConfirm: () => void };
}

export function useDrawingUpload(options: DrawingUploadOptions): DrawingUpload {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: projectId } = useCurrentProject();
  const { operatingSystem } = useServices();
  const workspace = useWorkspace();
  const account = useAccount();
  const toast = useToast();
  const sheet = useSheet();
  const [drawingId] = useState(() => options.refusedDrawingId ?? operatingSystem.createUuid());
  const [initialValues] = useState(options.initialValues);
  /** The revision that the user agreed to supersede. It is valid for one submit. */
  const confirmedId = useRef<string | null>(null);
  const register = options.register.filter(
    ({ id, outboxState }) => id !== drawingId && outboxState !== 'failed',
  );

  const createRequest = (
    { file, ...texts }: DrawingFields,
    supersedesDrawingId: string | null,
  ): OutboxRequest => {
    const data: Drawing = {
      ...texts,
      id: drawingId,
      projectId,
      status: 'current',
      fileAttachmentId: file.id,
      fileSizeBytes: file.sizeBytes,
      supersedesDrawingId,
      createdBy: account.id,
      createdByName: account.displayName,
      createdAt: workspace.serverClock.getTimestamp(),
    };
    return {
      projectId,
      entityId: drawingId,
      title: getRevisionTitle(data),
      payload: { kind: 'put', entity: 'drawing', data, files: [file] },
    };
  };

  const submitDrawing = async (
    fields: DrawingFields,
    { setFieldError }: FormikHelpers<DrawingFormValues>,
  ): Promise<void> => {
    const supersededId = selectRevisions(register, fields.number)[0]?.id ?? null;
    if (supersededId !== null && supersededId !== confirmedId.current) {
      sheet.open();
      return;
    }
    confirmedId.current = null;

    const outcome = await sendWrite(workspace, createRequest(fields, supersededId));
    // The user may have left the form while the upload ran.
    const isFormOpen = navigation.isFocused();
    if (outcome.status === 'refused') {
      const fieldName = isFormOpen && FIELD_BY_FAILURE_CODE[outcome.code];
      if (!fieldName) throw new UserFacingError(describeFailure(outcome.code));
      setFieldError(fieldName, describeFailure(outcome.code));
      return;
    }
    // The viewer shows the state of an upload that is still queued or running.
    if (outcome.status === 'confirmed') toast.showSuccess(t('drawings.upload.uploaded'));
    if (isFormOpen) {
      navigation.dispatch(StackActions.popTo('DrawingViewer', { projectId, drawingId }));
    }
  };

  const form = useSchemaForm({
    initialValues,
    schema: createDrawingFormSchema(register),
    onSubmit: submitDrawing,
  });
  const [supersededRevision] = selectRevisions(register, form.values.number);

  const confirmUpload = (): void => {
    confirmedId.current = supersededRevision?.id ?? null;
    form.handleSubmit();
  };

  return {
    drawingId,
    form,
    supersededRevision,
    confirmSheet: { isVisible: sheet.isVisible, onClose: sheet.close, onConfirm: confirmUpload },
  };
}
