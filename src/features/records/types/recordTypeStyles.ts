import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Eye from 'lucide-react-native/icons/eye';
import Footprints from 'lucide-react-native/icons/footprints';
import Layers from 'lucide-react-native/icons/layers';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Presentation from 'lucide-react-native/icons/presentation';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UsersRound from 'lucide-react-native/icons/users-round';

import type { RecordType } from '../../../shared/domain/models';
import type { IconSource, Tone } from '../../../shared/ui';

/** Apart from the definitions, because a type's fields show links to records of other types. */
export const RECORD_TYPE_STYLES: Record<RecordType, { icon: IconSource; tone: Tone }> = {
  briefing: { icon: Presentation, tone: 'blue' },
  firstPiece: { icon: BadgeCheck, tone: 'blue' },
  teamFirstPiece: { icon: UsersRound, tone: 'blue' },
  inspectionRequest: { icon: ClipboardCheck, tone: 'teal' },
  concealedWork: { icon: Layers, tone: 'teal' },
  qualityCheck: { icon: ShieldCheck, tone: 'teal' },
  completionTest: { icon: Ruler, tone: 'teal' },
  standby: { icon: Eye, tone: 'violet' },
  patrol: { icon: Footprints, tone: 'violet' },
  instruction: { icon: Megaphone, tone: 'violet' },
};

/** In the order of the modules on Home. */
export const RECORD_TYPES = Object.keys(RECORD_TYPE_STYLES) as RecordType[];
