import { StackActions, useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentProject } from '../../../../shared/application/projectContext';
import { useLocalQuery } from '../../../../shared/application/useLocalQuery';
import { useWorkspace } from '../../../../shared/application/workspaceContext';
import { ActionBar, Button, Text } from '../../../../shared/ui';
import { findNextRecord } from '../../infrastructure/queueQueries';

/** Follows anyone's decision: the next record that awaits the user, or the way back. */
export function NextRecordBar({ recordId }: { recordId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useCurrentProject();
  const { userId } = useWorkspace();
  const { data: next } = useLocalQuery(
    ['nextRecord', recordId, project.role, project.archived],
    database => findNextRecord(database, project, userId, recordId),
  );
  if (next === undefined) return null;

  const closeRecordScreen = (): void => {
    if (!navigation.isFocused()) return;
    navigation.dispatch(
      next
        ? StackActions.replace('RecordDetail', { projectId: project.id, recordId: next.record.id })
        : StackActions.pop(),
    );
  };

  return (
    <ActionBar>
      <View accessible className="flex-1 justify-center">
        <Text variant="secondary" numberOfLines={1}>
          {next
            ? t('approvals.next.remaining', { count: next.remainingCount })
            : t('approvals.next.noneHint')}
        </Text>
        <Text variant="rowTitle" numberOfLines={1}>
          {next ? next.record.title : t('approvals.next.none')}
        </Text>
      </View>
      <Button
        className="min-w-28"
        icon={next ? ArrowRight : Check}
        label={t(next ? 'approvals.next.open' : 'common.done')}
        onPress={closeRecordScreen}
      />
    </ActionBar>
  );
}
