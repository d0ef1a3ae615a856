import { t } from 'i18next';

import type { Translations } from '../../../shared/i18n/en';
import { BLANK_DEFINITION, type MeasurementDefinition } from '../../measurements';
import type { ProcessContent } from './workProcesses';

type StarterTexts = Translations['workProcesses']['starters'];
export type StarterKey = keyof StarterTexts['processes'];
type Limits = Partial<MeasurementDefinition>;
type ItemKey = keyof StarterTexts['items'];

const KEY_ITEM: Limits = { isKeyItem: true };
const ABSOLUTE: Limits = { hasRelativeLimits: false };
const DEVIATION: Limits = { designValue: 0 };
const AT_LEAST_DESIGN: Limits = { lowerLimit: 0 };
const COMPACTION: Limits = { ...KEY_ITEM, ...ABSOLUTE, unit: '%' };

function createTolerance(upperLimit: number, lowerLimit = -upperLimit): Limits {
  return { lowerLimit, upperLimit };
}

/**
 * The figures come from expressway inspection forms, not from a standard. An item has no limit
 * where the forms gave none. Unless stated, limits are millimetres from a design value to be supplied.
 */
const STARTER_LIMITS: Record<StarterKey, Partial<Record<ItemKey, Limits>>> = {
  embankmentFill: {
    compaction: {
      ...COMPACTION,
      representativeLowerLimit: 96,
      lowerLimit: 94,
      extremeLowerLimit: 91,
      confidenceLevel: 0.95,
    },
    level: { ...DEVIATION, ...createTolerance(10, -15) },
    centerLine: { ...ABSOLUTE, upperLimit: 50 },
    evenness: { ...ABSOLUTE, upperLimit: 15 },
    crossfall: { unit: '%', ...createTolerance(0.3) },
  },
  stabilizedBase: {
    compaction: {
      ...COMPACTION,
      representativeLowerLimit: 98,
      lowerLimit: 96,
      extremeLowerLimit: 94,
      confidenceLevel: 0.99,
    },
    thickness: {
      ...KEY_ITEM,
      representativeLowerLimit: -8,
      lowerLimit: -10,
      confidenceLevel: 0.99,
    },
    evenness: { ...ABSOLUTE, upperLimit: 8 },
    crossfall: { unit: '%', ...createTolerance(0.3) },
    level: DEVIATION,
  },
  pipeCulvert: {
    invertLevel: { ...DEVIATION, ...createTolerance(20) },
    length: createTolerance(100, -50),
    jointStep: { ...ABSOLUTE, upperLimit: 3 },
  },
  boxCulvert: {
    height: createTolerance(5, -10),
    width: createTolerance(30),
    slabAndWalls: { ...KEY_ITEM, ...AT_LEAST_DESIGN },
    evenness: { ...ABSOLUTE, upperLimit: 8 },
  },
  guardrail: {
    railHeight: { ...KEY_ITEM, ...createTolerance(20) },
    postSpacing: createTolerance(20),
    postPlumb: { ...DEVIATION, unit: 'mm/m', ...createTolerance(10) },
    embedment: AT_LEAST_DESIGN,
  },
  roadMarking: {
    width: createTolerance(5, 0),
    thermoplasticThickness: { ...KEY_ITEM, ...createTolerance(0.5, -0.1) },
    lateralOffset: { ...ABSOLUTE, upperLimit: 30 },
  },
  asphaltCourse: {
    compaction: COMPACTION,
    thickness: KEY_ITEM,
    evenness: ABSOLUTE,
    level: DEVIATION,
    crossfall: { unit: '%' },
  },
  concretePavement: {
    flexuralStrength: { ...KEY_ITEM, ...ABSOLUTE, unit: 'MPa' },
    thickness: KEY_ITEM,
    slabStep: ABSOLUTE,
    level: DEVIATION,
  },
  boredPile: {
    position: ABSOLUTE,
    depth: { ...KEY_ITEM, ...AT_LEAST_DESIGN },
    diameter: AT_LEAST_DESIGN,
    inclination: ABSOLUTE,
    sediment: ABSOLUTE,
  },
  rebarInstallation: { barSpacing: KEY_ITEM, stirrupSpacing: {}, cageSize: {}, cover: KEY_ITEM },
  pierColumn: {
    sectionSize: {},
    verticality: ABSOLUTE,
    topLevel: DEVIATION,
    axisOffset: { ...KEY_ITEM, ...ABSOLUTE },
  },
  precastBeam: { length: {}, sectionSize: KEY_ITEM, evenness: ABSOLUTE },
};

export const STARTER_KEYS = Object.keys(STARTER_LIMITS) as StarterKey[];

/** Returns the starter in the app's current language. */
export function getStarterProcess(key: StarterKey): ProcessContent {
  return {
    ...t(`workProcesses.starters.processes.${key}`, { returnObjects: true }),
    measurements: Object.entries(STARTER_LIMITS[key]).map(([itemKey, limits]) => ({
      ...BLANK_DEFINITION,
      name: t(`workProcesses.starters.items.${itemKey as ItemKey}`),
      unit: 'mm',
      ...limits,
    })),
  };
}
