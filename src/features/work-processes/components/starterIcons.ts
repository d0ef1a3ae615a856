import Box from 'lucide-react-native/icons/box';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Cuboid from 'lucide-react-native/icons/cuboid';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Drill from 'lucide-react-native/icons/drill';
import Fence from 'lucide-react-native/icons/fence';
import Frame from 'lucide-react-native/icons/frame';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Mountain from 'lucide-react-native/icons/mountain';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Truck from 'lucide-react-native/icons/truck';

import type { IconSource } from '../../../shared/ui';
import type { StarterKey } from '../domain/starterProcesses';

export const STARTER_ICONS: Record<StarterKey, IconSource> = {
  embankmentFill: Mountain,
  stabilizedBase: Layers,
  pipeCulvert: CircleDot,
  boxCulvert: Box,
  guardrail: Fence,
  roadMarking: PaintRoller,
  asphaltCourse: Truck,
  concretePavement: LayoutGrid,
  boredPile: Drill,
  rebarInstallation: Frame,
  pierColumn: Cylinder,
  precastBeam: Cuboid,
};
