import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import ListTree from 'lucide-react-native/icons/list-tree';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Route from 'lucide-react-native/icons/route';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactElement } from 'react';

import type { RecordType } from '../../../shared/domain/models';
import type { OutboxItem } from '../../../shared/infrastructure/database/schema';
import { type IconSource, IconTile } from '../../../shared/ui';
import { RECORD_TYPE_STYLES } from '../../records';

const ENTITY_ICONS: Record<OutboxItem['entity'], IconSource> = {
  project: Route,
  member: UserRound,
  workItem: ListTree,
  workTeam: UsersRound,
  workProcess: Workflow,
  logEntry: NotebookPen,
  drawing: DraftingCompass,
  record: MessageSquareText,
};

interface EntityTileProps {
  entity: OutboxItem['entity'];
  /** Null for other entities, and for a decision or a reply. */
  recordType: RecordType | null;
}

export function EntityTile({ entity, recordType }: EntityTileProps): ReactElement {
  return recordType ? (
    <IconTile {...RECORD_TYPE_STYLES[recordType]} />
  ) : (
    <IconTile icon={ENTITY_ICONS[entity]} tone="gray" />
  );
}
