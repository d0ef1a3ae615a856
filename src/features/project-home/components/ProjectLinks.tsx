import { useNavigation } from '@react-navigation/native';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import HardHat from 'lucide-react-native/icons/hard-hat';
import ListTree from 'lucide-react-native/icons/list-tree';
import Settings from 'lucide-react-native/icons/settings';
import UserRoundCog from 'lucide-react-native/icons/user-round-cog';
import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { IconTile, ListCard, ListRow, Section } from '../../../shared/ui';

const MEMBER_LINKS = [
  {
    route: 'TeamReadiness',
    icon: CircleCheckBig,
    tone: 'green',
    title: 'readiness.title',
    hint: 'readiness',
  },
  { route: 'WorkTeams', icon: HardHat, tone: 'blue', title: 'workTeams.title', hint: 'workTeams' },
  {
    route: 'WorkProcesses',
    icon: Workflow,
    tone: 'blue',
    title: 'workProcesses.title',
    hint: 'workProcesses',
  },
] as const;

const ADMIN_LINKS = [
  ...MEMBER_LINKS,
  { route: 'WorkItems', icon: ListTree, tone: 'blue', title: 'workItems.title', hint: 'workItems' },
  { route: 'Members', icon: UserRoundCog, tone: 'gray', title: 'members.title', hint: 'members' },
  {
    route: 'ProjectSettings',
    icon: Settings,
    tone: 'gray',
    title: 'projects.editTitle',
    hint: 'settings',
  },
] as const;

export function ProjectLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: projectId, role } = useCurrentProject();
  return (
    <Section title={t('home.links.section')}>
      <ListCard>
        {(role === 'admin' ? ADMIN_LINKS : MEMBER_LINKS).map(
          ({ route, icon, tone, title, hint }) => (
            <ListRow
              key={route}
              leading={<IconTile icon={icon} tone={tone} />}
              title={t(title)}
              subtitle={t(`home.links.${hint}`)}
              onPress={() => navigation.navigate(route, { projectId })}
            />
          ),
        )}
      </ListCard>
    </Section>
  );
}
