import type { ProcessPlan } from '../../planning/plans.js';

export const STABILIZED_BASE: ProcessPlan = {
  name: 'Cement-stabilised base',
  topic: 'Mixing, paving and curing within the setting time',
  method:
    'Dampen the layer below. Lay plant-mixed material with two pavers in echelon and finish rolling within two hours of mixing. Cover with geotextile and keep wet for seven days.',
  qualityRequirements:
    'Compaction 98%, with no test below 96%. Thickness no more than 10 mm under design. Cores come out whole after seven days.',
  safetyMeasures:
    'Close the section to site traffic. Stop the augers before cleaning them. Wear gloves and goggles when handling the mix.',
  checkpoints: [
    'No segregation or loose patches',
    'Joints cut square and tight',
    'Cores whole at seven days',
    'Curing cover kept wet',
  ],
  measurements: [
    {
      name: 'Compaction',
      unit: '%',
      isKeyItem: true,
      lowerLimit: 96,
      extremeLowerLimit: 94,
      representativeLowerLimit: 98,
      confidenceLevel: 0.99,
      readingRange: [98.2, 99.6],
      decimalCount: 1,
    },
    {
      name: 'Thickness',
      unit: 'mm',
      isKeyItem: true,
      hasRelativeLimits: true,
      designValue: 200,
      lowerLimit: -10,
      representativeLowerLimit: -8,
      confidenceLevel: 0.99,
      readingRange: [195, 207],
    },
    { name: 'Evenness', unit: 'mm', upperLimit: 8, readingRange: [2, 7] },
  ],
  parameters: { Cement: '4.5%', 'Loose factor': '1.28', Passes: '7', 'Paver speed': '1.5 m/min' },
  photoSubject: 'base',
  stages: [
    {
      type: 'inspectionRequest',
      dayOffset: 0,
      title: '{lot} ready for paving',
      description: 'Sub-base swept and dampened, with guide wires set every 10 m.',
      checkpoints: ['Layer below accepted', 'Guide wires checked', 'Mixing plant calibrated'],
    },
    {
      type: 'standby',
      dayOffset: 1,
      title: '{lot} paving',
      description:
        'Cement content 4.{4-7}% by titration. Rolling ended {85-110} minutes after mixing.',
      detail: 'Paving and rolling of the base',
      photoSubject: 'base',
    },
    {
      type: 'patrol',
      dayOffset: 4,
      title: '{lot} curing',
      description: 'Walked both carriageways.',
      detail: 'The geotextile is wet along the whole length, and the barriers keep traffic off.',
      photoSubject: 'base',
    },
    {
      type: 'qualityCheck',
      dayOffset: 9,
      title: '{lot} cores and density',
      description: 'Ten cores taken at seven days, all whole. Unconfined strength 4.{2-9} MPa.',
      photoSubject: 'base',
      photoCaption: 'Surface texture',
    },
  ],
  completion: {
    dayOffset: 16,
    testItems: [
      { name: 'Thickness', unit: 'mm', designValue: 200, tolerance: 10 },
      { name: 'Width', unit: 'cm', designValue: 1175, tolerance: 5 },
      { name: 'Top level', unit: 'mm', designValue: 0, tolerance: 10 },
    ],
  },
};

export const ASPHALT_COURSE: ProcessPlan = {
  name: 'Asphalt course',
  topic: 'Temperatures, rolling pattern and joints',
  method:
    'Pave on a dry, primed base at a steady speed, with at least five lorries waiting. Start rolling right behind the paver, above 140 °C, and finish above 80 °C. Cut back and tack every cold joint.',
  qualityRequirements:
    'Compaction at least 96% of the laboratory density. No more than 5 mm under a 3 m straightedge. No segregation, bleeding or roller marks.',
  safetyMeasures:
    'Wear heat-resistant boots and gloves. Never stand between a lorry and the paver. Rollers need working reversing alarms.',
  checkpoints: [
    'Prime coat even and dry',
    'Mix above 140 °C at first rolling',
    'No segregation or roller marks',
    'Joints tight and level',
  ],
  measurements: [
    {
      name: 'Compaction',
      unit: '%',
      isKeyItem: true,
      lowerLimit: 96,
      readingRange: [96.8, 98.7],
      decimalCount: 1,
    },
    {
      name: 'Thickness',
      unit: 'mm',
      isKeyItem: true,
      hasRelativeLimits: true,
      designValue: 80,
      lowerLimit: -5,
      readingRange: [78, 85],
    },
    { name: 'Evenness', unit: 'mm', upperLimit: 5, readingRange: [1, 4], decimalCount: 1 },
  ],
  parameters: {
    Mix: 'AC-25',
    'Paving temperature': '155 °C',
    'Paver speed': '2.5 m/min',
    Passes: '8',
  },
  photoSubject: 'asphalt',
  stages: [
    {
      type: 'concealedWork',
      dayOffset: 0,
      title: '{lot} prime and seal coat',
      description: 'Emulsion sprayed at 1.{0-2} l/m², with {5-8} mm of penetration.',
      detail: 'AC-25 lower course',
      checkpoints: ['Base dry and swept', 'No bare or flooded patches'],
      photoSubject: 'asphalt',
    },
    {
      type: 'standby',
      dayOffset: 2,
      title: '{lot} paving',
      description: '{38-52} loads arrived at {158-166} °C. The paver did not stop.',
      detail: 'Paving and rolling of the lower course',
      photoSubject: 'asphalt',
    },
    {
      type: 'qualityCheck',
      dayOffset: 5,
      title: '{lot} cores and evenness',
      description:
        'Five cores, all bonded to the base. Straightedge readings taken in the outer wheel path.',
      photoSubject: 'asphalt',
      photoCaption: '3 m straightedge',
    },
  ],
  completion: {
    dayOffset: 11,
    testItems: [
      { name: 'Thickness', unit: 'mm', designValue: 80, tolerance: 5 },
      { name: 'Width', unit: 'cm', designValue: 1125, tolerance: 2 },
      { name: 'Top level', unit: 'mm', designValue: 0, tolerance: 15 },
    ],
  },
};

export const GUARDRAIL: ProcessPlan = {
  name: 'W-beam guardrail',
  topic: 'Driving posts and hanging the rail',
  method:
    'Locate buried services and set out from the nearest structure. Drive the posts plumb to depth, and never cut one short. Lap the rails in the direction of traffic and tighten the bolts once the line is true.',
  qualityRequirements:
    'Rail height and post spacing within 20 mm. A smooth line, with the galvanising undamaged.',
  safetyMeasures:
    'Cone off the work area. Keep hands clear of the hammer and wear ear defenders. Two people carry each rail.',
  checkpoints: [
    'Rails lapped with the traffic',
    'All bolts fitted and tight',
    'Galvanising undamaged',
  ],
  measurements: [
    {
      name: 'Rail height',
      unit: 'mm',
      isKeyItem: true,
      hasRelativeLimits: true,
      designValue: 600,
      lowerLimit: -20,
      upperLimit: 20,
      readingRange: [588, 613],
    },
    {
      name: 'Post spacing',
      unit: 'mm',
      hasRelativeLimits: true,
      designValue: 4000,
      lowerLimit: -20,
      upperLimit: 20,
      readingRange: [3987, 4014],
    },
  ],
  parameters: { Post: '140 × 4.5 mm', Embedment: '1.4 m', 'Bolt torque': '65 N·m' },
  photoSubject: 'guardrail',
  stages: [
    {
      type: 'qualityCheck',
      dayOffset: 2,
      title: '{lot} height and line',
      description: 'Measured at every {tenth|twelfth} post.',
      photoSubject: 'guardrail',
    },
  ],
  completion: {
    dayOffset: 6,
    testItems: [
      { name: 'Rail height', unit: 'mm', designValue: 600, tolerance: 20 },
      { name: 'Offset from the edge line', unit: 'mm', designValue: 250, tolerance: 20 },
    ],
  },
};
