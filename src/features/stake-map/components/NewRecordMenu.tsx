import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import type { RecordPreset } from '../../../shared/navigation/routes';
import { MenuSheet, type SheetState } from '../../../shared/ui';
import { canCreateRecord, RECORD_TYPE_STYLES, RECORD_TYPES } from '../../records';

interface NewRecordMenuProps {
  sheet: SheetState;
  title: string;
  preset: RecordPreset;
}

/** Offers each type that the user's role can create. */
export function NewRecordMenu({ sheet, title, preset }: NewRecordMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: projectId, role } = useCurrentProject();
  const actions = RECORD_TYPES.filter(type => canCreateRecord(role, type)).map(type => ({
    ...RECORD_TYPE_STYLES[type],
    label: t(`records.types.${type}.name`),
    onPress: () => navigation.navigate('RecordEditor', { projectId, type, preset }),
  }));
  return (
    <MenuSheet isVisible={sheet.isVisible} onClose={sheet.close} title={title} actions={actions} />
  );
}
