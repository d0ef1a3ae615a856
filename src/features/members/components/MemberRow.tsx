import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWorkspace } from '../../../shared/application/workspaceContext';
import { Avatar, Chip, IconTile, OutboxStateChip, Text, Touchable } from '../../../shared/ui';
import { getMemberName, type LocalMember } from '../domain/memberRules';
import { ROLE_STYLES } from './roleStyles';

interface MemberRowProps {
  member: LocalMember;
  onPress?: () => void;
}

export function MemberRow({ member, onPress }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useWorkspace();
  const name = getMemberName(member);
  const { tone } = ROLE_STYLES[member.role];
  const isInvited = member.status === 'invited';
  return (
    <Touchable
      disabled={!onPress}
      onPress={onPress}
      className="flex-row items-center gap-3 px-3.5 py-3"
    >
      {isInvited ? <IconTile icon={Mail} tone="gray" /> : <Avatar name={name} tone={tone} />}
      <View className="flex-1 gap-px">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="rowTitle" numberOfLines={2} className="shrink">
            {member.userId === userId ? t('members.ownName', { name }) : name}
          </Text>
          {!isInvited && <Chip label={t(`common.roles.${member.role}`)} tone={tone} />}
        </View>
        <Text variant="secondary" numberOfLines={2}>
          {isInvited
            ? t('members.invitedAs', { role: t(`common.roles.${member.role}`) })
            : member.organisation || member.inviteEmail}
        </Text>
        {member.isInvitationUndeliverable && (
          <View className="flex-row pt-1">
            <Chip icon={MailX} tone="red" label={t('members.undeliverable.label')} />
          </View>
        )}
        {member.outboxState && (
          <View className="flex-row pt-1">
            <OutboxStateChip state={member.outboxState} />
          </View>
        )}
      </View>
    </Touchable>
  );
}
