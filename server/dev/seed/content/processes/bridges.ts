import type { ProcessPlan } from '../../planning/plans.js';

export const BORE_CHECKPOINTS = [
  'Depth reaches the design toe level',
  'Rock samples match the borehole log',
  'Sediment no thicker than 50 mm',
];
export const REBAR_CHECKPOINTS = [
  'Bar sizes and counts match the drawing',
  'Laps staggered and fully tied',
  'Four cover blocks per square metre',
  'Forms clean and free of water',
];
export const POUR_CHECKPOINTS = [
  'Delivery tickets match the approved mix',
  'Slump tested on arrival',
  'Test cubes taken',
  'Pour continuous',
];

export const BORED_PILE: ProcessPlan = {
  name: 'Bored pile',
  topic: 'Boring, cleaning and tremie concreting',
  method:
    'Set the casing on the surveyed centre and bore under slurry. Clean the base, lower the cage and clean again. Pour by tremie without a break, keeping the pipe 2 to 6 m in the concrete.',
  qualityRequirements:
    'Depth and diameter at least as designed, and no more than 50 mm of sediment. Pour 0.8 m above cut-off level. Every pile gets a sonic test.',
  safetyMeasures:
    'Cover every open bore and fence the slurry pit. Nobody stands under a lifted cage. Check the crane’s slings each shift.',
  checkpoints: [
    'Casing centred and stable',
    'Founding stratum as in the borehole log',
    'Pile head sound after trimming',
    'Sonic test shows no defect',
  ],
  measurements: [
    {
      name: 'Depth',
      unit: 'm',
      isKeyItem: true,
      hasRelativeLimits: true,
      designValue: 24,
      lowerLimit: 0,
      readingRange: [24.05, 24.25],
      decimalCount: 2,
    },
    { name: 'Position', unit: 'mm', upperLimit: 50, readingRange: [12, 38] },
    { name: 'Sediment', unit: 'mm', upperLimit: 50, readingRange: [15, 42] },
  ],
  parameters: { Rig: 'Rotary, 280 kN·m', 'Slurry density': '1.08', Slump: '200 mm' },
  photoSubject: 'rebar',
  stages: [
    {
      type: 'inspectionRequest',
      dayOffset: 0,
      title: '{lot} {bore and base|finished bore}',
      description:
        'Bored to 24.{1-3} m, with a socket of 3.{1-8} m in moderately weathered sandstone. Sediment {18-40} mm after cleaning.',
      checkpoints: BORE_CHECKPOINTS,
    },
    {
      type: 'concealedWork',
      dayOffset: 1,
      title: '{lot} reinforcement cage',
      description:
        'Cage of 28 bars of 25 mm in {two|three} coupled sections, with three sonic tubes filled and capped.',
      detail: 'C30 tremie concrete',
      checkpoints: [
        'Bar sizes and counts match the drawing',
        'Couplers tightened',
        'Spacers every 2 m',
      ],
      photoSubject: 'rebar',
      photoCaption: 'Main bar spacing',
    },
    {
      type: 'standby',
      dayOffset: 2,
      title: '{lot} tremie pour',
      description:
        '{63-68} m³ placed against 61 m³ in theory. Slump {190-215} mm. The tremie stayed at least 2 m in the concrete.',
      detail: 'Underwater concreting',
      checkpoints: POUR_CHECKPOINTS,
    },
    {
      type: 'qualityCheck',
      dayOffset: 15,
      probability: 0.5,
      title: '{lot} {position and integrity|after trimming}',
      description:
        'Head trimmed to sound concrete. Sonic logging gives class I on all three profiles.',
    },
  ],
  completion: {
    dayOffset: 20,
    testItems: [
      { name: 'Pile position', unit: 'mm', designValue: 0, tolerance: 50 },
      { name: 'Cut-off level', unit: 'mm', designValue: 0, tolerance: 20 },
    ],
  },
};

export const PIER_FOOTING: ProcessPlan = {
  name: 'Pier footing',
  topic: 'Excavation, reinforcement and mass concrete',
  method:
    'Excavate to level, trim the pile heads and lay 10 cm of blinding. Fix both mats and the column starter bars. Pour in 30 cm layers and keep the concrete covered and wet for seven days.',
  qualityRequirements:
    'Plan size within 30 mm, top level within 20 mm and cover within 10 mm. Core and surface temperatures differ by no more than 25 °C.',
  safetyMeasures:
    'Guard the edge of the pit and keep spoil 1 m back. Enter by the ladder only. Cap all upright bars.',
  checkpoints: [
    'Pile heads clean and embedded 15 cm',
    'Starter bars in position',
    'No cracks or cold joints',
    'Curing covers in place',
  ],
  measurements: [
    {
      name: 'Cover',
      unit: 'mm',
      isKeyItem: true,
      hasRelativeLimits: true,
      designValue: 50,
      lowerLimit: -10,
      upperLimit: 10,
      readingRange: [44, 57],
    },
    {
      name: 'Top level',
      unit: 'mm',
      hasRelativeLimits: true,
      designValue: 0,
      lowerLimit: -20,
      upperLimit: 20,
      readingRange: [-12, 14],
    },
  ],
  parameters: { Concrete: 'C35', 'Layer depth': '30 cm', 'Wet curing': '7 days' },
  photoSubject: 'rebar',
  stages: [
    {
      type: 'inspectionRequest',
      dayOffset: 0,
      title: '{lot} pit and blinding',
      description:
        'Pit dry and blinding laid {4-12} mm below design level. Both pile heads trimmed.',
      checkpoints: ['Pit dry and stable', 'Pile heads sound', 'Axes set out'],
    },
    {
      type: 'concealedWork',
      dayOffset: 3,
      title: '{lot} rebar',
      description:
        'Both mats fixed at 150 mm centres to D-02, with the column starter bars held in a template.',
      detail: 'C35 footing concrete',
      checkpoints: REBAR_CHECKPOINTS,
      photoSubject: 'rebar',
      photoCaption: 'Bottom mat',
    },
    {
      type: 'qualityCheck',
      dayOffset: 9,
      title: '{lot} after stripping',
      description: 'Forms struck after {48-72} hours. Cover scanned on all four faces.',
    },
  ],
};

export const PIER_COLUMN: ProcessPlan = {
  name: 'Pier column',
  topic: 'Formwork, pouring and curing of round columns',
  method:
    'Roughen and wet the joint. Erect the steel form, seal its joints and plumb it with four guys. Pour through a drop pipe in 30 cm layers, vibrating each one. Wrap the column as soon as it is stripped.',
  qualityRequirements:
    'Diameter within 20 mm, axis within 10 mm, and no more than 20 mm out of plumb. An even colour, with no honeycombing or cold joints.',
  safetyMeasures:
    'Work from the stair tower and platform, clipped on above 2 m. No lifting in strong wind. Keep the area under the skip clear.',
  checkpoints: [
    'Formwork joints tight and clean',
    'Surface free of honeycombing',
    'No cracks or exposed bars',
    'Curing wrap in place',
  ],
  measurements: [
    {
      name: 'Section size',
      unit: 'mm',
      hasRelativeLimits: true,
      designValue: 1600,
      lowerLimit: -20,
      upperLimit: 20,
      readingRange: [1590, 1612],
    },
    { name: 'Verticality', unit: 'mm', upperLimit: 20, readingRange: [4, 14] },
  ],
  parameters: { Concrete: 'C40', Slump: '160 mm', 'Pour rate': '2 m/h', 'Stripped after': '36 h' },
  photoSubject: 'pier',
  stages: [],
};
