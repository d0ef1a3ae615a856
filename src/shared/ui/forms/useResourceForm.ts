import { useNavigation } from '@react-navigation/native';
import type { FormikProps } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { sendWrite } from '../../application/sendWrite';
import { useWorkspace } from '../../application/workspaceContext';
import { describeFailure, UserFacingError } from '../../i18n/describeError';
import type { StoredDraft } from '../../infrastructure/database/draftStore';
import { getOperationText } from '../../infrastructure/outbox/getOperationText';
import type { FailureCode } from '../../infrastructure/outbox/operations';
import { keepConflictingItems, type OutboxRequest } from '../../infrastructure/outbox/outboxStore';
import { useToast } from '../feedback/ToastProvider';
import { useSheet } from '../sheets/useSheet';
import type { ConflictSheetProps } from '../sync/ConflictSheet';
import { useSchemaForm } from './useSchemaForm';

export interface ResourceFormOptions<Resource, Values> {
  /** The current resource from a live query, or a blank one with a new id and NEW_VERSION. */
  resource: Resource;
  getValues: (resource: Resource) => Values;
  /** Supplies the initial values, and the version that they were based on. */
  restoredDraft?: StoredDraft<Values> | null;
  /** Outputs the fields that the form edits. */
  schema: z.ZodType<Partial<Resource>>;
  createRequest: (resource: Resource) => OutboxRequest;
  /** The field on which each refusal by the server appears. Any other refusal is a toast. */
  fieldByFailureCode?: Partial<Record<FailureCode, keyof Values & string>>;
  successMessage: string;
  onSaved?: () => void;
  /** Replaces going back after a save. It is not called when the user has already left. */
  closeForm?: () => void;
}

export interface ResourceForm<Values> {
  form: FormikProps<Values>;
  conflictSheet: ConflictSheetProps;
}

/** A set-up form. It saves through the outbox and waits for the first attempt. */
export function useResourceForm<Resource extends { id: string }, Values extends object>(
  options: ResourceFormOptions<Resource, Values>,
): ResourceForm<Values> & { baseResource: Resource } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { restoredDraft, closeForm = navigation.goBack } = options;
  const workspace = useWorkspace();
  const toast = useToast();
  const sheet = useSheet();
  const [localText, setLocalText] = useState('');
  // The write carries the version that the user saw, not one that a pull brought meanwhile.
  const [baseResource, setBaseResource] = useState<Resource>(
    restoredDraft ? { ...options.resource, version: restoredDraft.baseVersion } : options.resource,
  );
  const [initialValues] = useState(
    () => restoredDraft?.values ?? options.getValues(options.resource),
  );

  const form = useSchemaForm({
    initialValues,
    schema: options.schema,
    onSubmit: async (fields, { setFieldError }) => {
      const resource = { ...baseResource, ...fields };
      const request = options.createRequest(resource);
      const outcome = await sendWrite(workspace, request);
      // On a weak connection, the user may have left the form during the attempt.
      const isFormOpen = navigation.isFocused();
      if (outcome.status === 'conflict') {
        setLocalText(getOperationText(request.payload));
        sheet.open();
      } else if (outcome.status === 'refused') {
        const fieldName = isFormOpen && options.fieldByFailureCode?.[outcome.code];
        if (!fieldName) throw new UserFacingError(describeFailure(outcome.code));
        setFieldError(fieldName, describeFailure(outcome.code));
      } else {
        toast.showSuccess(
          outcome.status === 'queued' ? t('sync.savedOffline') : options.successMessage,
        );
        options.onSaved?.();
        if (isFormOpen) closeForm();
      }
    },
  });

  const reloadResource = (): void => {
    keepConflictingItems(workspace.database, baseResource.id);
    workspace.notifyDataChanged();
    setBaseResource(options.resource);
    form.resetForm({ values: options.getValues(options.resource) });
  };

  return {
    form,
    baseResource,
    conflictSheet: {
      isVisible: sheet.isVisible,
      onClose: sheet.close,
      localText,
      onReload: reloadResource,
    },
  };
}
