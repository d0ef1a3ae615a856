import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import {
  ConfirmSheet,
  EmptyView,
  IconTile,
  ListCard,
  ListRow,
  NotAllowedView,
  Screen,
  ScreenHeader,
  Section,
  useSheet,
} from '../../../shared/ui';
import { ProjectEditor } from '../components/ProjectEditor';
import { useProjectArchiving } from '../hooks/useProjectArchiving';

export function ProjectSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const project = useCurrentProject();
  const setArchived = useProjectArchiving();
  const archiveSheet = useSheet();

  if (project.role !== 'admin' || project.archived) {
    return (
      <Screen>
        <ScreenHeader title={t('projects.editTitle')} subtitle={project.name} />
        {project.role === 'admin' ? (
          <EmptyView
            icon={Archive}
            tone="gray"
            title={t('projects.archived.title')}
            hint={t('projects.archived.hint')}
            action={{
              icon: ArchiveRestore,
              label: t('projects.archived.restore'),
              onPress: () => setArchived(false),
            }}
          />
        ) : (
          <NotAllowedView hint={t('projects.adminOnly')} />
        )}
      </Screen>
    );
  }

  return (
    <ProjectEditor isNew={false} project={project}>
      <Section title={t('projects.sections.archive')}>
        <ListCard>
          <ListRow
            leading={<IconTile icon={Archive} tone="amber" />}
            title={t('projects.archive.action')}
            subtitle={t('projects.archive.hint')}
            onPress={archiveSheet.open}
          />
        </ListCard>
      </Section>
      <ConfirmSheet
        isVisible={archiveSheet.isVisible}
        onClose={archiveSheet.close}
        icon={Archive}
        title={t('projects.archive.title')}
        message={t('projects.archive.message')}
        confirmLabel={t('projects.archive.action')}
        onConfirm={() => setArchived(true)}
      />
    </ProjectEditor>
  );
}
