import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, type SheetControlProps } from '../../../shared/ui';
import { WorkItemChoices, type WorkItemChoicesProps } from './WorkItemChoices';

interface WorkItemPickerSheetProps extends SheetControlProps, WorkItemChoicesProps {
  /** Adds a button that removes the selection, as a filter needs. */
  onClear?: () => void;
}

/** Selects a node of any level in the current project, and closes. */
export function WorkItemPickerSheet({
  selectedId,
  onSelect,
  onClear,
  ...sheetProps
}: WorkItemPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const clearButton = onClear && selectedId !== null && (
    <Button
      variant="secondary"
      label={t('workItems.picker.clear')}
      onPress={() => {
        onClear();
        sheetProps.onClose();
      }}
    />
  );
  return (
    <Sheet {...sheetProps} layout="fill" title={t('workItems.picker.title')} footer={clearButton}>
      <WorkItemChoices
        selectedId={selectedId}
        onSelect={workItem => {
          onSelect(workItem);
          sheetProps.onClose();
        }}
      />
    </Sheet>
  );
}
