import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardSegment, ScreenList, SegmentedControl } from '../../../../shared/ui';
import {
  countImportNodes,
  type ImportReport,
  isAdjusted,
  listAncestorNames,
} from '../../domain/importPreview';
import type { WorkItemImport } from '../../hooks/useWorkItemImport';
import { ImportActionBar } from './ImportActionBar';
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
  workItemImport,
}: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const adjustedNodes = useMemo(() => report.nodes.filter(isAdjusted), [report]);
  const visibleNodes = filter === 'all' ? report.nodes : adjustedNodes;
  const newCount = countImportNodes(report.nodes).new;
  const mainAction =
    newCount > 0
      ? {
          label: t('workItemImport.confirm', { count: newCount }),
          onPress: workItemImport.confirmImport,
        }
      : { label: t('common.done'), onPress: navigation.goBack };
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
      <ImportActionBar workItemImport={workItemImport} mainAction={mainAction} />
    </>
  );
}
