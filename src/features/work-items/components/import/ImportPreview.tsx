import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ActionBar,
  Button,
  CardSegment,
  IconButton,
  ScreenList,
  SegmentedControl,
} from '../../../../shared/ui';
import {
  countImportNodes,
  type ImportReport,
  isAdjusted,
  listAncestorNames,
} from '../../domain/importPreview';
import type { WorkItemImport } from '../../hooks/useWorkItemImport';
import { ImportNodeRow } from './ImportNodeRow';
import { PreviewTotals } from './PreviewTotals';

const FILTERS = ['all', 'adjusted'] as const;

interface ImportPreviewProps {
  fileName: string;
  report: ImportReport;
  workItemImport: WorkItemImport;
}

export function ImportPreview({
  fileName,
  report,
  workItemImport: { isImporting, chooseFile, confirmImport },
}: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const adjustedNodes = useMemo(() => report.nodes.filter(isAdjusted), [report]);
  const visibleNodes = filter === 'all' ? report.nodes : adjustedNodes;
  const newCount = countImportNodes(report.nodes).new;
  return (
    <>
      <ScreenList
        hasGaps={false}
        data={visibleNodes}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <PreviewTotals fileName={fileName} report={report} />
            {adjustedNodes.length > 0 && (
              <SegmentedControl
                label={t('workItemImport.preview.filter')}
                choices={FILTERS.map(value => ({
                  value,
                  label: t(`workItemImport.preview.${value}`),
                }))}
                selectedValue={filter}
                onSelect={setFilter}
              />
            )}
          </View>
        }
        renderItem={({ item: node, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === visibleNodes.length - 1}>
            <ImportNodeRow
              node={node}
              ancestorNames={listAncestorNames(report.nodes, node)}
              hasPath={filter === 'adjusted'}
            />
          </CardSegment>
        )}
      />
      <ActionBar>
        <IconButton
          isOutlined
          icon={FolderOpen}
          label={t('workItemImport.chooseAnother')}
          isDisabled={isImporting}
          onPress={chooseFile}
        />
        {newCount > 0 ? (
          <Button
            className="flex-1"
            label={t('workItemImport.confirm', { count: newCount })}
            isLoading={isImporting}
            onPress={confirmImport}
          />
        ) : (
          <Button className="flex-1" label={t('common.done')} onPress={navigation.goBack} />
        )}
      </ActionBar>
    </>
  );
}
