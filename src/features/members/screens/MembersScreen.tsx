import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import type { MainScreenProps } from '../../../shared/navigation/routes';
import {
  EmptyView,
  FloatingButton,
  NotAllowedView,
  QueryView,
  Screen,
  ScreenHeader,
  SyncBanner,
} from '../../../shared/ui';
import { DownloadGate } from '../../projects';
import { MemberDirectory } from '../components/MemberDirectory';
import { useMembers } from '../hooks/useMembers';

export function MembersScreen({ navigation }: MainScreenProps<'Members'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = useWorkspace();
  const project = useCurrentProject();
  const query = useMembers();
  const isAdmin = project.role === 'admin';
  const canInvite = isAdmin && !project.archived;
  const hasOtherMembers = query.data?.some(member => member.userId !== userId) ?? false;
  const inviteAction = {
    icon: UserPlus,
    label: t('members.invite.action'),
    onPress: () => navigation.navigate('MemberInvitation', { projectId: project.id }),
  };
  const emptyView = (
    <DownloadGate>
      <EmptyView
        icon={Users}
        title={t('members.empty.title')}
        hint={t('members.empty.hint')}
        action={canInvite ? inviteAction : undefined}
      />
    </DownloadGate>
  );

  return (
    <Screen>
      <ScreenHeader title={t('members.title')} subtitle={project.name} />
      <SyncBanner />
      {isAdmin ? (
        <QueryView query={query}>
          {members =>
            members.length > 0 ? (
              <MemberDirectory members={members} footer={hasOtherMembers ? null : emptyView} />
            ) : (
              emptyView
            )
          }
        </QueryView>
      ) : (
        <NotAllowedView hint={t('members.adminOnly')} />
      )}
      {canInvite && hasOtherMembers && <FloatingButton {...inviteAction} />}
    </Screen>
  );
}
