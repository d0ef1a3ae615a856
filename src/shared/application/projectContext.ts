import { createContext } from 'react';

import type { RoadProject } from '../domain/models';
import { useRequiredContext } from './useRequiredContext';

export const CurrentProjectContext = createContext<RoadProject | null>(null);

/** Returns the project of the route's `projectId` parameter, with the user's role in it. */
export function useCurrentProject(): RoadProject {
  return useRequiredContext(CurrentProjectContext, 'ProjectGate');
}
