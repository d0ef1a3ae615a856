import type { ProcessPlan } from '../../planning/plans.js';

export const EMBANKMENT_FILL: ProcessPlan = {
  name: 'Embankment fill',
  topic: 'Lift thickness, moisture and compaction',
  method:
    'Tip on a marked grid and spread in level lifts of at most 30 cm loose. Roll from the edges to the centre, overlapping a third of the drum. Overfill each side by 50 cm and trim afterwards.',
  qualityRequirements:
    'Moisture within 2% of the optimum before rolling. Roadbed compaction 96%, with no test below 94%. No lift is covered before it has been accepted.',
  safetyMeasures:
    'A banksman directs every reversing lorry. Rollers stay 1 m from the edge of the fill. Nobody walks behind working plant.',
  checkpoints: [
    'Fill free of roots, topsoil and oversize stone',
    'Loose lift no thicker than 30 cm',
    'Moisture within 2% of the optimum',
    'No rutting or springing under the roller',
    'Surface drains to both sides',
  ],
  measurements: [
    {
      name: 'Compaction',
      unit: '%',
      isKeyItem: true,
      lowerLimit: 94,
      extremeLowerLimit: 91,
      representativeLowerLimit: 96,
      readingRange: [96.1, 98.4],
      decimalCount: 1,
    },
    {
      name: 'Level',
      unit: 'mm',
      hasRelativeLimits: true,
      designValue: 0,
      lowerLimit: -15,
      upperLimit: 10,
      readingRange: [-11, 8],
    },
    {
      name: 'Crossfall',
      unit: '%',
      hasRelativeLimits: true,
      designValue: 2,
      lowerLimit: -0.3,
      upperLimit: 0.3,
      readingRange: [1.8, 2.2],
      decimalCount: 1,
    },
  ],
  parameters: { 'Loose lift': '30 cm', Roller: '22 t', Passes: '6' },
  photoSubject: 'embankment',
  stages: [
    {
      type: 'concealedWork',
      dayOffset: 0,
      title: '{Stripped ground|Benched foundation|Proof-rolled ground}, {lot}',
      description:
        'Topsoil stripped to {25-40} cm and {stumps grubbed out|an old ditch filled with gravel|the side slope benched}. Ground rolled to {91-94}% compaction.',
      detail: 'First lift of embankment fill',
      checkpoints: [
        'Topsoil and roots removed',
        'No soft ground or standing water',
        'Toe lines set out',
      ],
      photoSubject: 'embankment',
      photoCaption: 'Ground after proof rolling',
    },
    {
      type: 'inspectionRequest',
      dayOffset: 6,
      title: '{lot}, lift {2-3} {before covering|ready for testing}',
      description:
        '{Weathered sandstone|Gravelly clay|Crushed mudstone} from {borrow pit 2|the adjoining cutting}, rolled in six passes. All {6-12} of our density tests passed.',
      checkpoints: [
        'Self-inspection complete',
        'Density tests passed',
        'Width includes the overfill',
      ],
    },
    {
      type: 'patrol',
      dayOffset: 11,
      probability: 0.7,
      title: '{Spreading and rolling|Lift control|Morning round}, {lot}',
      description: 'One grader, two rollers and {5-9} lorries at work.',
      detail:
        'Loose lift measured at {26-30} cm in three trial holes. {Temporary drains are clear|The haul road is being watered|Edge markers are in place}. Nothing to correct.',
      photoSubject: 'embankment',
    },
    {
      type: 'qualityCheck',
      dayOffset: 19,
      title: '{lot}, {roadbed compaction|top lift density and level|formation check}',
      description:
        'Sand-cone tests at ten random points on lift {8-14}. Moisture {11-13}.{0-9}% against an optimum of 12.4%.',
      photoSubject: 'embankment',
    },
  ],
  completion: {
    dayOffset: 26,
    testItems: [
      { name: 'Formation width', unit: 'cm', designValue: 2600, tolerance: 10 },
      { name: 'Centre line offset', unit: 'mm', designValue: 0, tolerance: 50 },
      { name: 'Formation level', unit: 'mm', designValue: 0, tolerance: 10 },
    ],
  },
};
