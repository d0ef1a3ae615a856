import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useServices } from '../../../shared/application/servicesContext';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import type { MainScreenProps } from '../../../shared/navigation/routes';
import {
  bindTextField,
  Field,
  NotAllowedView,
  ResourceFormScreen,
  Screen,
  ScreenHeader,
  TextField,
  useResourceForm,
} from '../../../shared/ui';
import { RoleList } from '../components/RoleList';
import { createInvitationSchema, getInvitationFormValues } from '../domain/invitationForm';
import { useMembers } from '../hooks/useMembers';
import { listMembers } from '../infrastructure/memberQueries';
import { createBlankInvitation, createMemberRequest } from '../infrastructure/memberWrites';

export function MemberInvitationScreen({
  route,
}: MainScreenProps<'MemberInvitation'>): ReactElement {
  const { t } = useTranslation();
  const { operatingSystem } = useServices();
  const { database } = useWorkspace();
  const project = useCurrentProject();
  const { data: members = [] } = useMembers();
  const [invitation] = useState(
    () =>
      listMembers(database, project.id).find(({ id }) => id === route.params.refusedMemberId) ??
      createBlankInvitation(operatingSystem.createUuid(), project.id),
  );
  const { form, conflictSheet } = useResourceForm({
    resource: invitation,
    getValues: getInvitationFormValues,
    schema: createInvitationSchema(members.filter(member => member.id !== invitation.id)),
    createRequest: createMemberRequest,
    fieldByFailureCode: { duplicate_member: 'inviteEmail' },
    successMessage: t('members.invite.done'),
  });
  const headerProps = { title: t('members.invite.title'), subtitle: project.name };

  if (project.role !== 'admin' || project.archived) {
    return (
      <Screen>
        <ScreenHeader {...headerProps} />
        <NotAllowedView
          hint={t(project.archived ? 'errors.project_archived' : 'members.adminOnly')}
        />
      </Screen>
    );
  }
  return (
    <ResourceFormScreen
      {...headerProps}
      form={form}
      conflictSheet={conflictSheet}
      submitIcon={Send}
      submitLabel={t('members.invite.submit')}
    >
      <TextField
        icon={Mail}
        label={t('members.invite.email')}
        hint={t('members.invite.emailHint')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        {...bindTextField(form, 'inviteEmail')}
      />
      <Field label={t('members.role.label')}>
        <RoleList
          selectedRole={form.values.role}
          onSelect={role => void form.setFieldValue('role', role)}
        />
      </Field>
    </ResourceFormScreen>
  );
}
