import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentProject } from '../../../../shared/application/projectContext';
import { useWorkspace } from '../../../../shared/application/workspaceContext';
import type { RecordType } from '../../../../shared/domain/models';
import { ChoiceSheet, Pill, PillRow, SearchField, useSheet } from '../../../../shared/ui';
import { WorkItemPickerSheet } from '../../../work-items';
import type { RecordFilter } from '../../domain/listEntries';
import { getStatusLabel } from '../../domain/recordLabels';
import { canCreateRecord, listStatuses } from '../../domain/workflow';
import { useChosenWorkItem } from '../../hooks/useChosenWorkItem';
import { RECORD_STATUS_STYLES } from '../RecordStatusChip';
import { DateFilter } from './DateFilter';

interface FilterProps {
  type: RecordType;
  filter: RecordFilter;
  onChange: (changes: Partial<RecordFilter>) => void;
}

function StatusFilter({ type, filter, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const title = t('records.list.filters.status');
  const choices = listStatuses(type).map(status => ({
    value: status,
    label: getStatusLabel(type, status),
    ...RECORD_STATUS_STYLES[status],
  }));
  return (
    <>
      <Pill
        hasMenu
        label={filter.status ? getStatusLabel(type, filter.status) : title}
        isSelected={filter.status !== null}
        onPress={sheet.open}
      />
      <ChoiceSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={title}
        choices={[
          { value: null, label: t('records.list.filters.anyStatus'), icon: List, tone: 'gray' },
          ...choices,
        ]}
        selectedValue={filter.status}
        onSelect={status => onChange({ status })}
      />
    </>
  );
}

function WorkItemFilter({ filter: { workItemId }, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const workItem = useChosenWorkItem(workItemId);
  return (
    <>
      <Pill
        hasMenu
        label={workItem?.name ?? t('records.fields.workItem')}
        isSelected={workItemId !== null}
        onPress={sheet.open}
      />
      <WorkItemPickerSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        selectedId={workItemId}
        onSelect={({ id }) => onChange({ workItemId: id })}
        onClear={() => onChange({ workItemId: null })}
      />
    </>
  );
}

export function RecordFilterBar(props: FilterProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useWorkspace();
  const { role } = useCurrentProject();
  const { type, filter, onChange } = props;
  return (
    <View className="gap-1.5 pt-1">
      <View className="px-gutter">
        <SearchField
          label={t('records.list.search')}
          value={filter.searchText}
          onChangeText={searchText => onChange({ searchText })}
        />
      </View>
      <PillRow>
        <StatusFilter {...props} />
        <WorkItemFilter {...props} />
        <DateFilter fromDate={filter.fromDate} toDate={filter.toDate} onChange={onChange} />
        {canCreateRecord(role, type) && (
          <Pill
            label={t('records.list.filters.mine')}
            isSelected={filter.authorId !== null}
            onPress={() => onChange({ authorId: filter.authorId === null ? userId : null })}
          />
        )}
      </PillRow>
    </View>
  );
}
