import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import Archive from 'lucide-react-native/icons/archive';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ListTodo from 'lucide-react-native/icons/list-todo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  Chip,
  Icon,
  type IconSource,
  OUTBOX_STATE_STYLES,
  Text,
  type Tone,
  usePalette,
} from '../../../shared/ui';
import { ProjectStrip } from '../../stake-map';
import type { ProjectEntry } from '../hooks/useProjectEntries';

function getStatusLine(
  { project, todoCount, isDownloading }: ProjectEntry,
  t: TFunction,
): { icon: IconSource; tone: Tone; text: string } {
  if (project.outboxState)
    return {
      ...OUTBOX_STATE_STYLES[project.outboxState],
      text: t(`sync.states.${project.outboxState}`),
    };
  if (todoCount > 0)
    return {
      icon: ListTodo,
      tone: 'blue',
      text: t('home.projectList.waiting', { count: todoCount }),
    };
  if (isDownloading)
    return { icon: CloudDownload, tone: 'gray', text: t('home.projectList.downloading') };
  if (project.archived)
    return { icon: Archive, tone: 'gray', text: t('home.projectList.readOnly') };
  return { icon: CheckCheck, tone: 'gray', text: t('home.projectList.nothingWaiting') };
}

export function ProjectEntryCard({ entry }: { entry: ProjectEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const { project } = entry;
  const { icon, tone, text } = getStatusLine(entry, t);
  return (
    <Card
      onPress={() => navigation.navigate('ProjectTabs', { projectId: project.id })}
      className="gap-3"
    >
      <View className="flex-row items-start gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="heading" numberOfLines={2}>
            {project.name}
          </Text>
          <Text variant="mono" numberOfLines={1}>
            {project.code}
          </Text>
        </View>
        <Chip label={t(`common.roles.${project.role}`)} />
      </View>
      <ProjectStrip project={project} />
      <View
        className="min-h-10 flex-row items-center gap-2.5 rounded-input px-3 py-2"
        style={{ backgroundColor: palette[`${tone}-fill`] }}
      >
        <Icon icon={icon} size={18} color={tone} />
        <Text variant="labelStrong" color={tone} className="flex-1">
          {text}
        </Text>
        <Icon icon={ChevronRight} size={18} color={tone} />
      </View>
    </Card>
  );
}
