import Send from 'lucide-react-native/icons/send';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../../shared/application/workspaceContext';
import { joinParts } from '../../../shared/domain/joinParts';
import {
  Button,
  ConfirmSheet,
  MenuSheet,
  Sheet,
  type SheetControlProps,
  useSheet,
  useWriteWithFeedback,
} from '../../../shared/ui';
import { getMemberName, getRemovalKind, type LocalMember } from '../domain/memberRules';
import { useInvitationResend } from '../hooks/useInvitationResend';
import { createMemberRemoval } from '../infrastructure/memberWrites';
import { RoleSheet } from './RoleSheet';

interface MemberSheetsProps extends Omit<SheetControlProps, 'onHidden'> {
  member: LocalMember;
  isLastAdmin: boolean;
}

/** The menu of one member, and the sheets that it opens. */
export function MemberSheets({
  member,
  isLastAdmin,
  ...menuProps
}: MemberSheetsProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useWorkspace();
  const write = useWriteWithFeedback();
  const resendInvitation = useInvitationResend(member.id);
  const roleSheet = useSheet();
  const removalSheet = useSheet();
  const name = getMemberName(member);
  const canResend = member.status === 'invited' && !member.outboxState;
  const removalKey = `members.removal.${getRemovalKind(member, userId)}` as const;

  if (isLastAdmin) {
    return (
      <Sheet
        {...menuProps}
        icon={UserCog}
        title={t('members.lastAdmin.title')}
        message={t('members.lastAdmin.message')}
        footer={
          <Button variant="secondary" label={t('common.close')} onPress={menuProps.onClose} />
        }
      />
    );
  }
  return (
    <>
      <MenuSheet
        {...menuProps}
        title={member.displayName || t('members.invitation')}
        message={
          member.isInvitationUndeliverable
            ? t('members.undeliverable.message', { email: member.inviteEmail })
            : joinParts(t(`common.roles.${member.role}`), member.inviteEmail)
        }
        actions={[
          ...(canResend
            ? [{ icon: Send, label: t('members.invite.resend'), onPress: resendInvitation }]
            : []),
          { icon: UserCog, label: t('members.role.change'), onPress: roleSheet.open },
          {
            icon: UserMinus,
            tone: 'red',
            label: t(`${removalKey}.action`),
            onPress: removalSheet.open,
          },
        ]}
      />
      <RoleSheet member={member} isVisible={roleSheet.isVisible} onClose={roleSheet.close} />
      <ConfirmSheet
        isVisible={removalSheet.isVisible}
        onClose={removalSheet.close}
        isDestructive
        icon={UserMinus}
        title={t(`${removalKey}.title`, { name })}
        message={t(`${removalKey}.message`, { name })}
        confirmLabel={t(`${removalKey}.action`)}
        onConfirm={() =>
          write.mutate({
            request: createMemberRemoval(member),
            successMessage: t(`${removalKey}.done`),
          })
        }
      />
    </>
  );
}
