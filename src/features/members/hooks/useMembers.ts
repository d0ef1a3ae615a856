import type { UseQueryResult } from '@tanstack/react-query';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import type { LocalMember } from '../domain/memberRules';
import { listMembers } from '../infrastructure/memberQueries';

export function useMembers(): UseQueryResult<LocalMember[]> {
  const { id: projectId } = useCurrentProject();
  return useLocalQuery(['projectMembers', projectId], database => listMembers(database, projectId));
}
