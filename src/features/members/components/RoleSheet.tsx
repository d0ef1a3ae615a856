import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../../shared/application/workspaceContext';
import type { Member, Role } from '../../../shared/domain/models';
import {
  Banner,
  Button,
  Sheet,
  type SheetControlProps,
  useDeferredAction,
  useWriteWithFeedback,
} from '../../../shared/ui';
import { getMemberName } from '../domain/memberRules';
import { createMemberRequest } from '../infrastructure/memberWrites';
import { RoleList } from './RoleList';

interface RoleSheetProps extends Omit<SheetControlProps, 'onHidden'> {
  member: Member;
}

export function RoleSheet({ member, ...sheetProps }: RoleSheetProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useWorkspace();
  const write = useWriteWithFeedback();
  const { closeThenRun, runDeferredAction } = useDeferredAction(sheetProps.onClose);
  const [chosenRole, setChosenRole] = useState<Role | null>(null);
  const role = chosenRole ?? member.role;
  const isChanged = role !== member.role;

  const saveRole = (): void =>
    write.mutate({
      request: createMemberRequest({ ...member, role }),
      successMessage: t('members.role.changed'),
    });

  return (
    <Sheet
      {...sheetProps}
      title={t('members.role.change')}
      message={getMemberName(member)}
      onHidden={() => {
        runDeferredAction();
        setChosenRole(null);
      }}
      footer={
        <>
          {isChanged && member.userId === userId && (
            <Banner icon={TriangleAlert} tone="amber" message={t('members.role.ownWarning')} />
          )}
          <Button
            label={t('common.save')}
            isDisabled={!isChanged}
            onPress={() => closeThenRun(saveRole)}
          />
        </>
      }
    >
      <RoleList selectedRole={role} onSelect={setChosenRole} />
    </Sheet>
  );
}
