import { type ReactElement, useState } from 'react';

import { useServices } from '../../../shared/application/servicesContext';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import type { MainScreenProps } from '../../../shared/navigation/routes';
import { ProjectEditor } from '../components/ProjectEditor';
import { createBlankProject } from '../infrastructure/projectWrites';

export function ProjectCreationScreen({
  navigation,
}: MainScreenProps<'ProjectCreation'>): ReactElement {
  const { operatingSystem } = useServices();
  const { userId } = useWorkspace();
  const [project] = useState(() => createBlankProject(operatingSystem.createUuid(), userId));
  return (
    <ProjectEditor
      isNew
      project={project}
      closeForm={() => navigation.replace('ProjectTabs', { projectId: project.id })}
    />
  );
}
