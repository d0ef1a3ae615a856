import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '../../../shared/ui';

export function MissingProcessView(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon={Workflow}
      tone="gray"
      title={t('workProcesses.missing.title')}
      hint={t('workProcesses.missing.hint')}
    />
  );
}
