import HardHat from 'lucide-react-native/icons/hard-hat';
import Stamp from 'lucide-react-native/icons/stamp';
import UserCog from 'lucide-react-native/icons/user-cog';

import type { Role } from '../../../shared/domain/models';
import type { IconSource, Tone } from '../../../shared/ui';

export const ROLE_STYLES: Record<Role, { icon: IconSource; tone: Tone }> = {
  contractor: { icon: HardHat, tone: 'teal' },
  supervisor: { icon: Stamp, tone: 'violet' },
  admin: { icon: UserCog, tone: 'blue' },
};
