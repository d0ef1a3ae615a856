import { formatStake } from '../../../../src/stakes.js';
import { listSteps, type Point, type Sheet } from './Sheet.js';

const SPAN_WIDTH = 108;
const SUPPORT_XS = listSteps(125, 125 + 9 * SPAN_WIDTH, SPAN_WIDTH);

function getGroundY(x: number): number {
  return 178 + 72 * Math.exp(-(((x - 590) / 330) ** 4)) + 3 * Math.sin(x / 31);
}

export function drawBridgeLayout(sheet: Sheet): void {
  sheet.drawViewTitle('Elevation  1:500', [610, 75]);
  sheet.drawWidthDimension('9 × 20 000 = 180 000', [125, 112], 9 * SPAN_WIDTH);
  sheet.drawRectangle([110, 152], 9 * SPAN_WIDTH + 30, 6, 'thin');
  sheet.drawLine(listSteps(80, 1140, 10).map(x => [x, getGroundY(x)]));
  sheet.drawLine(
    listSteps(80, 1140, 10).map(x => [x, getGroundY(x) + 105]),
    'hidden',
  );
  sheet.drawCallout('Weathered sandstone', [610, 357], [630, 408]);

  sheet.drawViewTitle('Plan  1:500', [610, 455]);
  sheet.drawRectangle([125, 490], 9 * SPAN_WIDTH, 110, 'heavy');
  sheet.drawRectangle([125, 496], 9 * SPAN_WIDTH, 98, 'thin');
  sheet.drawLine(
    [
      [80, 545],
      [1140, 545],
    ],
    'axis',
  );

  SUPPORT_XS.forEach((x, index) => {
    const groundY = getGroundY(x);
    if (index < SUPPORT_XS.length - 1) {
      sheet.drawRectangle([x, 158], SPAN_WIDTH, 10, 'heavy');
      sheet.drawWidthDimension('20 000', [x, 136], SPAN_WIDTH);
    }
    sheet.drawRectangle([x - 8, 168], 16, 8);
    sheet.drawRectangle([x - 4.5, 176], 9, groundY - 173);
    sheet.drawRectangle([x - 13, groundY + 3], 26, 11);
    sheet.drawRectangle([x - 5, groundY + 14], 10, 115);
    sheet.drawLine(
      [
        [x, 480],
        [x, 612],
      ],
      'axis',
    );
    sheet.drawCircle([x, 517], 7, 'hidden');
    sheet.drawCircle([x, 573], 7, 'hidden');
    sheet.drawCircle([x, 621], 9, 'thin');
    sheet.drawCenteredText(String(index), [x, 624.5]);
    sheet.drawCenteredText(formatStake(7320 + index * 20), [x, 645], 9);
  });
}

export function drawPierSection(sheet: Sheet): void {
  sheet.drawViewTitle('Section at pier  1:100', [560, 75]);
  sheet.drawWidthDimension('12 750', [260, 112], 600);
  sheet.drawHatchedRectangle([260, 165], 600, 12);
  sheet.drawRectangle([260, 128], 16, 37);
  sheet.drawRectangle([844, 128], 16, 37);
  for (const x of listSteps(335, 785, 150)) {
    sheet.drawLine(
      [
        [x - 42, 177],
        [x - 26, 228],
        [x + 26, 228],
        [x + 42, 177],
      ],
      'heavy',
    );
    sheet.drawLine(
      [
        [x - 31, 184],
        [x - 20, 220],
        [x + 20, 220],
        [x + 31, 184],
        [x - 31, 184],
      ],
      'thin',
    );
    sheet.drawRectangle([x - 14, 228], 28, 7);
  }
  sheet.drawLine(
    [
      [285, 235],
      [835, 235],
      [835, 268],
      [765, 305],
      [355, 305],
      [285, 268],
      [285, 235],
    ],
    'heavy',
  );
  sheet.drawRectangle([335, 520], 450, 70, 'heavy');
  for (const x of [420, 700]) {
    sheet.drawRectangle([x - 37, 305], 74, 215, 'heavy');
    sheet.drawRectangle([x - 42, 590], 84, 75);
    sheet.drawLine(
      [
        [x, 290],
        [x, 680],
      ],
      'axis',
    );
    sheet.drawWidthDimension('Ø1600', [x - 37, 400], 74);
  }
  sheet.drawWidthDimension('6000', [420, 470], 280);
  sheet.drawHeightDimension('1500', [240, 235], 70);
  sheet.drawHeightDimension('Varies, 5200 to 11 800', [240, 305], 215);
  sheet.drawHeightDimension('2000', [240, 520], 70);
  sheet.drawCallout('Precast box beam, C50', [815, 205], [900, 190]);
  sheet.drawCallout('Cap beam, C40', [810, 262], [900, 285]);
  sheet.drawCallout('Column, C40', [725, 440], [900, 410]);
  sheet.drawCallout('Footing, C35', [770, 555], [900, 530]);
}

function drawRoundSection(sheet: Sheet, [x, y]: Point, diameter: string): void {
  sheet.drawViewTitle('Section A-A  1:20', [x, y - 165]);
  sheet.drawCircle([x, y], 120, 'heavy');
  sheet.drawCircle([x, y], 108);
  for (const index of listSteps(1, 28, 1)) {
    const angle = (index / 28) * 2 * Math.PI;
    sheet.drawCircle([x + 103 * Math.cos(angle), y + 103 * Math.sin(angle)], 2.5, 'heavy');
  }
  sheet.drawLine(
    [
      [x - 138, y],
      [x + 138, y],
    ],
    'axis',
  );
  sheet.drawLine(
    [
      [x, y - 138],
      [x, y + 132],
    ],
    'axis',
  );
  sheet.drawWidthDimension(diameter, [x - 120, y + 150], 240);
  sheet.drawCallout('N1  28 Ø25', [x + 80, y - 64], [x + 150, y - 110]);
  sheet.drawCallout('N2  Ø10 spiral', [x + 94, y + 54], [x + 150, y + 90]);
}

function drawCage(sheet: Sheet, title: string, length: string): void {
  sheet.drawViewTitle(title, [290, 75]);
  sheet.drawRectangle([230, 170], 120, 420, 'heavy');
  for (const x of listSteps(240, 340, 20)) {
    sheet.drawLine([
      [x + (x - 290) / 4, 125],
      [x, 170],
      [x, 584],
    ]);
  }
  sheet.drawLine(
    listSteps(174, 582, 6).map((y, index) => [index % 2 ? 343 : 237, y]),
    'thin',
  );
  sheet.drawHeightDimension(length, [140, 170], 420);
  sheet.drawLine(
    [
      [195, 380],
      [385, 380],
    ],
    'axis',
  );
  sheet.drawText('A', [180, 384], 12);
  sheet.drawText('A', [392, 384], 12);
}

const BAR_SCHEDULE_HEADER = ['Mark', 'Grade', 'Diameter', 'Length (m)', 'Number', 'Mass (kg)'];

export function drawColumnReinforcement(sheet: Sheet): void {
  drawCage(sheet, 'Column elevation  1:50', '9400');
  sheet.drawRectangle([170, 110], 240, 60, 'hidden');
  sheet.drawHatchedRectangle([170, 590], 240, 60);
  drawRoundSection(sheet, [790, 240], 'Ø1600');
  sheet.drawViewTitle('Bar schedule, one column', [810, 480]);
  sheet.drawTable(
    [
      BAR_SCHEDULE_HEADER,
      ['N1', 'HRB400', '25', '12.1', '28', '1304'],
      ['N2', 'HPB300', '10', '443.0', '1', '273'],
      ['N3', 'HRB400', '22', '4.6', '5', '69'],
    ],
    [540, 505],
    90,
  );
}

export function drawPileReinforcement(sheet: Sheet): void {
  drawCage(sheet, 'Pile elevation  1:100', '24 000');
  sheet.drawRectangle([170, 110], 240, 60);
  sheet.drawHatchedRectangle([170, 510], 60, 80, 6);
  sheet.drawHatchedRectangle([350, 510], 60, 80, 6);
  sheet.drawCallout('Socket at least 3000', [385, 530], [410, 470]);
  drawRoundSection(sheet, [790, 240], 'Ø1800');
  sheet.drawViewTitle('Bar schedule, one pile', [810, 480]);
  sheet.drawTable(
    [
      BAR_SCHEDULE_HEADER,
      ['N1', 'HRB400', '25', '25.0', '28', '2695'],
      ['N2', 'HPB300', '10', '830.0', '1', '512'],
      ['Sonic tube', 'Q235', '57', '24.5', '3', '294'],
    ],
    [540, 505],
    90,
  );
}

export function drawBearingPlan(sheet: Sheet): void {
  sheet.drawViewTitle('Plan of cap beam  1:40', [600, 75]);
  sheet.drawRectangle([160, 160], 880, 160, 'heavy');
  sheet.drawLine(
    [
      [120, 240],
      [1080, 240],
    ],
    'axis',
  );
  sheet.drawWidthDimension('11 700', [160, 125], 880);
  sheet.drawHeightDimension('2000', [105, 160], 160);
  for (const x of listSteps(240, 960, 240)) {
    sheet.drawLine(
      [
        [x, 145],
        [x, 345],
      ],
      'axis',
    );
    for (const y of [200, 280]) {
      sheet.drawRectangle([x - 28, y - 28], 56, 56);
      sheet.drawCircle([x, y], 17, 'heavy');
    }
  }
  listSteps(240, 720, 240).forEach(x => sheet.drawWidthDimension('3200', [x, 355], 240));

  sheet.drawViewTitle('Bearing detail  1:10', [600, 430]);
  sheet.drawHatchedRectangle([450, 470], 300, 40);
  listSteps(510, 550, 8).forEach(y => sheet.drawRectangle([520, y], 160, 8));
  sheet.drawHatchedRectangle([480, 558], 240, 60);
  sheet.drawWidthDimension('700', [480, 645], 240);
  sheet.drawCallout('Laminated rubber bearing Ø400 × 84', [670, 534], [790, 520]);
  sheet.drawCallout('Plinth, C50, top level ±2', [700, 590], [790, 600]);
}
