import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import FolderCheck from 'lucide-react-native/icons/folder-check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Stamp from 'lucide-react-native/icons/stamp';

import type { IconSource, Tone } from '../../../shared/ui';
import { RECORD_TYPE_STYLES } from '../../records';
import type { ModuleKey } from '../domain/todoItems';

/** In the order of the grid on Home. */
export const MODULE_STYLES: Record<ModuleKey, { icon: IconSource; tone: Tone }> = {
  ...RECORD_TYPE_STYLES,
  log: { icon: NotebookPen, tone: 'violet' },
  approvalQueue: { icon: Stamp, tone: 'gray' },
  documents: { icon: FolderCheck, tone: 'gray' },
  drawings: { icon: DraftingCompass, tone: 'gray' },
};
