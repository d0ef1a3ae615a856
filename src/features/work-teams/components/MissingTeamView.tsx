import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '../../../shared/ui';

export function MissingTeamView(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon={HardHat}
      tone="gray"
      title={t('workTeams.missing.title')}
      hint={t('workTeams.missing.hint')}
    />
  );
}
