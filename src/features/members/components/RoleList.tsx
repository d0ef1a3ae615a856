import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Role } from '../../../shared/domain/models';
import { ChoiceRow, ListCard } from '../../../shared/ui';
import { ROLES } from '../domain/memberRules';
import { ROLE_STYLES } from './roleStyles';

interface RoleListProps {
  selectedRole: Role;
  onSelect: (role: Role) => void;
}

export function RoleList({ selectedRole, onSelect }: RoleListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('members.role.label')}>
      <ListCard>
        {ROLES.map(role => (
          <ChoiceRow
            key={role}
            choice={{
              ...ROLE_STYLES[role],
              value: role,
              label: t(`common.roles.${role}`),
              description: t(`members.role.descriptions.${role}`),
            }}
            isSelected={role === selectedRole}
            onPress={() => onSelect(role)}
          />
        ))}
      </ListCard>
    </View>
  );
}
