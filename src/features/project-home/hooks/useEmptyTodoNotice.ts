import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import type { IconSource, Tone } from '../../../shared/ui';
import type { TodoData } from './useTodoQuery';

interface EmptyTodoNotice {
  icon: IconSource;
  tone: Tone;
  title: string;
  hint: string;
}

/** Says that nothing waits only once the phone has the whole project. */
export function useEmptyTodoNotice({ hasWorkItems, isDownloading }: TodoData): EmptyTodoNotice {
  const { t } = useTranslation();
  const { archived, role } = useCurrentProject();
  if (isDownloading) {
    return {
      icon: CloudDownload,
      tone: 'gray',
      title: t('home.todo.downloadingTitle'),
      hint: t('home.todo.downloadingHint'),
    };
  }
  if (!hasWorkItems && !archived) {
    return {
      icon: Hourglass,
      tone: 'gray',
      title: t('home.todo.setupTitle'),
      hint: t('home.todo.setupHint'),
    };
  }
  return {
    icon: CheckCheck,
    tone: 'green',
    title: t('home.todo.emptyTitle'),
    hint: t(`home.todo.emptyHint.${role}`),
  };
}
