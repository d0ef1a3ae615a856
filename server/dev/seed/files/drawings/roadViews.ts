import { formatStake } from '../../../../src/stakes.js';
import { listSteps, type Point, type Sheet } from './Sheet.js';

const CENTER_X = 605;

export function drawRoadSection(sheet: Sheet): void {
  sheet.drawViewTitle('Typical section on fill  1:150', [CENTER_X, 110]);
  sheet.drawWidthDimension('26 000', [CENTER_X - 286, 190], 572);
  sheet.drawWidthDimension('3500', [CENTER_X - 38.5, 225], 77);
  sheet.drawLine(
    [
      [CENTER_X, 240],
      [CENTER_X, 500],
    ],
    'axis',
  );
  sheet.drawHatchedRectangle([CENTER_X - 480, 450], 960, 10, 7);

  for (const side of [-1, 1]) {
    const mirrorPoints = (points: Point[]): Point[] =>
      points.map(([x, y]) => [CENTER_X + side * x, y]);
    const getLeftX = (from: number, to: number): number =>
      CENTER_X + Math.min(side * from, side * to);
    sheet.drawLine(
      mirrorPoints([
        [0, 306],
        [22, 310],
        [286, 318],
        [480, 450],
        [495, 450],
        [505, 468],
        [520, 468],
        [530, 450],
        [540, 450],
      ]),
      'heavy',
    );
    sheet.drawLine(
      mirrorPoints([
        [22, 310],
        [22, 328],
        [270, 336],
        [270, 318],
      ]),
    );
    sheet.drawLine(
      mirrorPoints([
        [278, 340],
        [278, 296],
        [272, 296],
        [272, 305],
        [278, 305],
      ]),
    );
    for (const y of listSteps(354, 438, 12)) {
      sheet.drawLine(
        mirrorPoints([
          [0, y - 4],
          [286 + (y - 318) * 1.47, y],
        ]),
        'thin',
      );
    }
    sheet.drawWidthDimension('2 × 3750', [getLeftX(38.5, 203.5), 225], 165);
    sheet.drawWidthDimension('3750', [getLeftX(203.5, 286), 225], 82.5);
    sheet.drawCenteredText('2.0%', [CENTER_X + side * 130, 304]);
    sheet.drawCenteredText('1:1.5', [CENTER_X + side * 405, 378]);
  }
  sheet.drawCallout('Fill in lifts of at most 300 loose', [700, 410], [760, 520]);
  sheet.drawCallout('Strip 300 of topsoil', [280, 455], [310, 520]);
  sheet.drawTable(
    [
      ['Zone', 'Depth (m)', 'Compaction', 'Minimum CBR'],
      ['Roadbed', '0 to 0.8', '96%', '8%'],
      ['Upper fill', '0.8 to 1.5', '94%', '4%'],
      ['Lower fill', 'Below 1.5', '93%', '3%'],
    ],
    [385, 565],
    110,
  );
}

/** Draws the plan and longitudinal profile of the 3 km that start at `fromMeters`. */
export function drawPlanAndProfile(sheet: Sheet, fromMeters: number): void {
  const getX = (stake: number): number => 195 + (stake - fromMeters) * 0.3;
  const getPlanY = (stake: number): number => 205 + 42 * Math.sin(stake / 620);
  const getDesignLevel = (stake: number): number => 412 + 9 * Math.sin(stake / 900);
  const getGroundLevel = (stake: number): number =>
    getDesignLevel(stake) - 4 + 4 * Math.sin(stake / 170) + 1.5 * Math.sin(stake / 53);
  const stakes = listSteps(fromMeters, fromMeters + 3000, 25);
  const traceCurve = (getY: (stake: number) => number): Point[] =>
    stakes.map(stake => [getX(stake), getY(stake)]);
  const getLevelY = (level: number): number => 465 - (level - 412) * 5.5;

  sheet.drawViewTitle('Plan  1:10 000', [CENTER_X, 65]);
  for (const offset of listSteps(120, 300, 30)) {
    sheet.drawLine(
      traceCurve(
        stake =>
          offset + 16 * Math.sin(stake / 260 + offset / 70) + 5 * Math.sin(stake / 90 + offset),
      ),
      'thin',
    );
  }
  sheet.drawLine(traceCurve(getPlanY), 'axis');
  sheet.drawLine(
    traceCurve(stake => getPlanY(stake) - 8),
    'heavy',
  );
  sheet.drawLine(
    traceCurve(stake => getPlanY(stake) + 8),
    'heavy',
  );

  sheet.drawViewTitle('Profile  1:500 vertical', [CENTER_X, 365]);
  sheet.drawLine(
    traceCurve(stake => getLevelY(getDesignLevel(stake))),
    'heavy',
  );
  sheet.drawLine(
    traceCurve(stake => getLevelY(getGroundLevel(stake))),
    'hidden',
  );
  const labeledStakes = listSteps(fromMeters, fromMeters + 3000, 300);
  for (const stake of labeledStakes) {
    sheet.drawLine(
      [
        [getX(stake), getPlanY(stake) + 8],
        [getX(stake), getPlanY(stake) - 22],
      ],
      'thin',
    );
    sheet.drawCenteredText(formatStake(stake), [getX(stake), getPlanY(stake) - 26], 9);
    sheet.drawLine(
      [
        [getX(stake), 395],
        [getX(stake), 590],
      ],
      'thin',
    );
  }
  sheet.drawTable(
    [
      ['Design level', ...labeledStakes.map(stake => getDesignLevel(stake).toFixed(2))],
      ['Ground level', ...labeledStakes.map(stake => getGroundLevel(stake).toFixed(2))],
      ['Stake', ...labeledStakes.map(formatStake)],
    ],
    [60, 590],
    90,
  );
}

const PAVEMENT_LAYERS = [
  { name: 'SMA-13 wearing course', thickness: 40, hatchSpacing: 4 },
  { name: 'AC-20 binder course', thickness: 60, hatchSpacing: 7 },
  { name: 'AC-25 lower course', thickness: 80, hatchSpacing: 11 },
  { name: 'Cement-stabilised base', thickness: 200, hatchSpacing: 20 },
  { name: 'Cement-stabilised sub-base', thickness: 200, hatchSpacing: 32 },
  { name: 'Graded crushed stone', thickness: 150, hatchSpacing: 50 },
];

export function drawPavementLayers(sheet: Sheet): void {
  sheet.drawViewTitle('Pavement structure at the edge  1:5', [CENTER_X, 85]);
  let y = 140;
  PAVEMENT_LAYERS.forEach(({ name, thickness, hatchSpacing }, index) => {
    const height = thickness * 0.66;
    const width = 480 + index * 30;
    sheet.drawHatchedRectangle([200, y], width, height, hatchSpacing);
    sheet.drawHeightDimension(String(thickness), [170, y], height);
    sheet.drawCallout(name, [180 + width, y + height / 2], [890, y + height / 2]);
    y += height;
  });
}

export function drawGuardrail(sheet: Sheet): void {
  sheet.drawViewTitle('Elevation  1:40', [CENTER_X, 100]);
  sheet.drawRectangle([110, 200], 990, 40, 'heavy');
  sheet.drawRectangle([110, 212], 990, 16, 'thin');
  sheet.drawHatchedRectangle([110, 300], 990, 8);
  sheet.drawHeightDimension('600', [90, 220], 80);
  sheet.drawHeightDimension('1400', [90, 300], 150);
  sheet.drawViewTitle('Plan  1:40', [CENTER_X, 520]);
  sheet.drawRectangle([110, 600], 990, 7, 'heavy');
  for (const x of listSteps(155, 1055, 300)) {
    sheet.drawRectangle([x - 8, 240], 16, 60);
    sheet.drawRectangle([x - 8, 300], 16, 150, 'hidden');
    sheet.drawCircle([x, 220], 3);
    sheet.drawCircle([x, 574], 9);
    sheet.drawRectangle([x - 7, 583], 14, 17);
  }
  listSteps(155, 755, 300).forEach(x => sheet.drawWidthDimension('4000', [x, 165], 300));
  sheet.drawCallout('Driven post Ø140 × 4.5', [455, 380], [520, 400]);
}
