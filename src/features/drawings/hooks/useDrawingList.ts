import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import type { DrawingFolder } from '../domain/drawingRegister';
import {
  listDrawingFolders,
  type ListedRevision,
  listFolderRevisions,
  searchRevisions,
} from '../infrastructure/drawingQueries';

export interface DrawingListing {
  folders: DrawingFolder[];
  /** Absent during a search, which covers every folder. */
  openFolderName?: string;
  revisions: ListedRevision[];
  currentCount: number;
  savedCount: number;
}

interface DrawingList {
  query: UseQueryResult<DrawingListing>;
  searchText: string;
  setSearchText: (text: string) => void;
  selectFolder: (name: string) => void;
}

function readListing(
  database: LocalDatabase,
  projectId: string,
  selectedFolderName: string | null,
  searchText: string,
): DrawingListing {
  const folders = listDrawingFolders(database, projectId);
  const isSearching = searchText.trim() !== '';
  const openFolder = folders.find(({ name }) => name === selectedFolderName) ?? folders[0];
  const revisions = isSearching
    ? searchRevisions(database, projectId, searchText)
    : listFolderRevisions(database, projectId, openFolder?.name ?? '');
  return {
    folders,
    openFolderName: isSearching ? undefined : openFolder?.name,
    revisions,
    currentCount: folders.reduce((sum, folder) => sum + folder.currentCount, 0),
    savedCount: folders.reduce((sum, folder) => sum + folder.savedCount, 0),
  };
}

export function useDrawingList(): DrawingList {
  const { id: projectId } = useCurrentProject();
  const [searchText, setSearchText] = useState('');
  const [selectedFolderName, selectFolder] = useState<string | null>(null);
  const query = useLocalQuery(
    ['drawingListing', projectId, selectedFolderName, searchText],
    database => readListing(database, projectId, selectedFolderName, searchText),
    { shouldKeepPreviousData: true },
  );
  return { query, searchText, setSearchText, selectFolder };
}
