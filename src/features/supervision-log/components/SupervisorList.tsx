import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import {
  Avatar,
  EmptyView,
  ListRow,
  PagedListCard,
  ScreenScrollView,
  Section,
} from '../../../shared/ui';
import { listMembers } from '../../members';

/** What a contractor sees instead of the log: who keeps it. */
export function SupervisorList({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: supervisors = [] } = useLocalQuery(['activeSupervisors', projectId], database =>
    listMembers(database, projectId).filter(
      ({ role, status }) => role === 'supervisor' && status === 'active',
    ),
  );
  return (
    <ScreenScrollView>
      <View className="-mx-gutter -mb-10">
        <EmptyView
          icon={NotebookPen}
          tone="violet"
          title={t('log.contractor.title')}
          hint={t('log.contractor.hint')}
        />
      </View>
      {supervisors.length > 0 && (
        <Section title={t('log.contractor.supervisors')}>
          <PagedListCard
            items={supervisors}
            renderItem={({ id, displayName, inviteEmail, organisation }) => (
              <ListRow
                key={id}
                leading={<Avatar name={displayName || inviteEmail} tone="violet" />}
                title={displayName || inviteEmail}
                subtitle={organisation}
              />
            )}
          />
        </Section>
      )}
    </ScreenScrollView>
  );
}
