import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import ListTree from 'lucide-react-native/icons/list-tree';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentProject } from '../../../shared/application/projectContext';
import {
  type IconSource,
  IconTile,
  ListCard,
  ListRow,
  ProgressTrack,
  Section,
  Text,
} from '../../../shared/ui';
import type { SetupStep } from '../infrastructure/setupQueries';

export function SetupChecklist({ steps }: { steps: SetupStep[] }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const projectId = useCurrentProject().id;
  const links: Record<SetupStep['key'], { icon: IconSource; onPress: () => void }> = {
    workItems: { icon: ListTree, onPress: () => navigate('WorkItems', { projectId }) },
    workProcesses: { icon: Workflow, onPress: () => navigate('WorkProcesses', { projectId }) },
    members: { icon: UserRoundPlus, onPress: () => navigate('Members', { projectId }) },
    drawings: {
      icon: DraftingCompass,
      onPress: () => navigate('ProjectTabs', { projectId, screen: 'Drawings' }),
    },
  };
  const doneCount = steps.filter(step => step.isDone).length;
  const progressText = t('home.setup.progress', { doneCount, stepCount: steps.length });

  return (
    <Section title={t('home.setup.section')}>
      <ListCard>
        <View className="gap-2 p-3.5">
          <Text variant="labelStrong">{progressText}</Text>
          <ProgressTrack tone="green" fraction={doneCount / steps.length} label={progressText} />
        </View>
        {steps.map(({ key, isDone }) => (
          <ListRow
            key={key}
            leading={
              isDone ? <IconTile icon={Check} tone="green" /> : <IconTile icon={links[key].icon} />
            }
            title={t(`home.setup.steps.${key}.title`)}
            subtitle={isDone ? t('home.setup.done') : t(`home.setup.steps.${key}.hint`)}
            onPress={links[key].onPress}
          />
        ))}
      </ListCard>
    </Section>
  );
}
