import type { ProcessPlan } from '../../planning/plans.js';
import { POUR_CHECKPOINTS, REBAR_CHECKPOINTS } from './bridges.js';

export const FORMATION_CHECKPOINTS = [
  'Formation dry and undisturbed',
  'Bearing capacity reached',
  'Line and level set out',
];
export const BEDDING_CHECKPOINTS = [
  'Bedding at full thickness',
  'Pipes bear along their whole length',
  'Joints sealed',
];

export const BOX_CULVERT: ProcessPlan = {
  name: 'Box culvert',
  topic: 'Cast-in-place barrel and backfill',
  method:
    'Test the formation, then cast the base slab with a 30 cm kicker. Cast walls and top slab together, with a waterstop at each settlement joint. Backfill both sides evenly in 15 cm layers.',
  qualityRequirements:
    'Clear height +5 to −10 mm and width within 30 mm. Slab and walls at least as thick as designed. Joints straight and watertight.',
  safetyMeasures:
    'Falsework is signed off before each pour. No plant crosses the barrel until it has 50 cm of cover.',
  checkpoints: [
    'Settlement joints straight and sealed',
    'No honeycombing or exposed bars',
    'Barrel clear and free-draining',
  ],
  measurements: [
    {
      name: 'Top slab thickness',
      unit: 'mm',
      isKeyItem: true,
      hasRelativeLimits: true,
      designValue: 350,
      lowerLimit: 0,
      readingRange: [351, 360],
    },
    {
      name: 'Clear height',
      unit: 'mm',
      hasRelativeLimits: true,
      designValue: 3000,
      lowerLimit: -10,
      upperLimit: 5,
      readingRange: [2993, 3004],
    },
    { name: 'Evenness', unit: 'mm', upperLimit: 8, readingRange: [2, 7] },
  ],
  parameters: { Concrete: 'C35', 'Segment length': '6 m', 'Stripped after': '72 h' },
  photoSubject: 'rebar',
  stages: [
    {
      type: 'inspectionRequest',
      dayOffset: 0,
      title: '{lot} formation',
      description: 'Penetrometer tests give {210-260} kPa against the 180 kPa required.',
      checkpoints: FORMATION_CHECKPOINTS,
    },
    {
      type: 'concealedWork',
      dayOffset: 5,
      title: '{lot} base slab rebar',
      description:
        'Base mats and wall starters fixed for all {5-7} segments, with waterstops at the joints.',
      detail: 'C35 base slab concrete',
      checkpoints: REBAR_CHECKPOINTS,
      photoSubject: 'rebar',
      photoCaption: 'Bar spacing at mid-span',
    },
    {
      type: 'standby',
      dayOffset: 14,
      title: '{lot} walls and top slab pour',
      description:
        '{118-146} m³ placed by pump, with both walls raised evenly. The falsework did not move.',
      detail: 'Concreting of walls and top slab',
      checkpoints: POUR_CHECKPOINTS,
      photoSubject: 'rebar',
    },
    {
      type: 'qualityCheck',
      dayOffset: 22,
      title: '{lot} barrel dimensions',
      description: 'Measured at the inlet, the outlet and three sections between.',
    },
  ],
  completion: {
    dayOffset: 32,
    testItems: [
      { name: 'Clear width', unit: 'mm', designValue: 4000, tolerance: 30 },
      { name: 'Invert level', unit: 'mm', designValue: 0, tolerance: 20 },
      { name: 'Axis offset', unit: 'mm', designValue: 0, tolerance: 30 },
    ],
  },
};

export const PIPE_CULVERT: ProcessPlan = {
  name: 'Pipe culvert',
  topic: 'Bedding, laying and jointing',
  method:
    'Trim the trench by hand and lay the gravel bedding. Lay pipes from the outlet with the sockets upstream. Seal each joint, then backfill both sides together.',
  qualityRequirements:
    'Invert level within 20 mm and no step over 3 mm at a joint. No cracked pipe is laid, and no water stands in the barrel.',
  safetyMeasures:
    'Batter or shore any trench deeper than 1.2 m. Stay out of the trench while a pipe is lowered. Chock stored pipes.',
  checkpoints: [
    'Pipes free of cracks and chips',
    'Joints sealed all round',
    'No standing water in the barrel',
  ],
  measurements: [
    {
      name: 'Invert level',
      unit: 'mm',
      hasRelativeLimits: true,
      designValue: 0,
      lowerLimit: -20,
      upperLimit: 20,
      readingRange: [-14, 13],
    },
    { name: 'Joint step', unit: 'mm', upperLimit: 3, readingRange: [0.5, 2.7], decimalCount: 1 },
  ],
  parameters: { Pipe: '1.0 m, class II', Bedding: '30 cm gravel', 'Backfill layer': '15 cm' },
  photoSubject: 'base',
  stages: [
    {
      type: 'inspectionRequest',
      dayOffset: 0,
      title: '{lot} trench',
      description:
        'Trench trimmed to a fall of 1.{2-8}% in {stiff clay|weathered mudstone}. Bearing capacity {170-220} kPa.',
      checkpoints: FORMATION_CHECKPOINTS,
    },
    {
      type: 'concealedWork',
      dayOffset: 3,
      title: '{lot} bedding and joints',
      description:
        '{15-19} pipes laid on 30 cm of compacted gravel, with the joints sealed and wrapped.',
      detail: 'Granular backfill',
      checkpoints: BEDDING_CHECKPOINTS,
      photoSubject: 'base',
      photoCaption: 'Bedding width',
    },
    {
      type: 'qualityCheck',
      dayOffset: 8,
      title: '{lot} invert and joints',
      description:
        'Levelled through the barrel after backfilling. A water test ran clear to the outlet.',
    },
  ],
  completion: {
    dayOffset: 16,
    testItems: [
      { name: 'Inlet invert level', unit: 'mm', designValue: 0, tolerance: 20 },
      { name: 'Outlet invert level', unit: 'mm', designValue: 0, tolerance: 20 },
      { name: 'Length', unit: 'cm', designValue: 3400, tolerance: 5 },
    ],
  },
};
