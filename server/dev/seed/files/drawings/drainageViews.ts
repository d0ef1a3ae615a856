import { listSteps, type Sheet } from './Sheet.js';

export function drawCulvertProfile(sheet: Sheet): void {
  sheet.drawViewTitle('Longitudinal section  1:100', [605, 100]);
  sheet.drawWidthDimension('26 000', [320, 185], 570);
  sheet.drawLine(
    [
      [140, 380],
      [320, 240],
      [605, 232],
      [890, 240],
      [1070, 380],
    ],
    'heavy',
  );
  sheet.drawLine(
    [
      [605, 205],
      [605, 540],
    ],
    'axis',
  );
  for (const x of listSteps(140, 915, 155)) {
    sheet.drawHatchedRectangle([x, 390], 155, 14, 6);
    sheet.drawRectangle([x, 404], 155, 76, 'thin');
    sheet.drawHatchedRectangle([x, 480], 155, 14, 6);
  }
  sheet.drawHatchedRectangle([140, 494], 930, 20, 22);
  sheet.drawRectangle([116, 365], 24, 180, 'heavy');
  sheet.drawRectangle([1070, 365], 24, 180, 'heavy');
  sheet.drawWidthDimension('34 000', [140, 580], 930);
  sheet.drawCenteredText('Fall at least 1.0%', [527, 446]);
  sheet.drawCallout('Settlement joint, 20 wide', [760, 392], [790, 335]);
  sheet.drawCallout('Gravel bedding', [350, 505], [390, 550]);
}

export function drawBoxSection(sheet: Sheet): void {
  sheet.drawViewTitle('Barrel section  1:25', [560, 80]);
  sheet.drawRectangle([300, 170], 520, 410, 'heavy');
  sheet.drawRectangle([309, 179], 502, 392, 'thin');
  sheet.drawLine(
    [
      [365, 210],
      [755, 210],
      [780, 235],
      [780, 515],
      [755, 540],
      [365, 540],
      [340, 515],
      [340, 235],
      [365, 210],
    ],
    'heavy',
  );
  for (const x of listSteps(314, 806, 20.5)) {
    sheet.drawCircle([x, 184], 1.5, 'heavy');
    sheet.drawCircle([x, 566], 1.5, 'heavy');
  }
  sheet.drawHatchedRectangle([280, 580], 560, 30, 14);
  sheet.drawWidthDimension('4700', [300, 135], 520);
  sheet.drawWidthDimension('4000', [340, 380], 440);
  sheet.drawHeightDimension('350', [260, 170], 40);
  sheet.drawHeightDimension('3000', [260, 210], 330);
  sheet.drawHeightDimension('350', [260, 540], 40);
  sheet.drawCallout('Ø20 at 150, cover 40', [811, 300], [880, 260]);
}

export function drawPipeSection(sheet: Sheet): void {
  sheet.drawViewTitle('Trench section  1:10', [560, 80]);
  sheet.drawLine(
    [
      [150, 160],
      [230, 160],
      [330, 590],
      [790, 590],
      [890, 160],
      [970, 160],
    ],
    'heavy',
  );
  sheet.drawCircle([560, 355], 155, 'heavy');
  sheet.drawCircle([560, 355], 130, 'heavy');
  sheet.drawLine(
    [
      [560, 170],
      [560, 605],
    ],
    'axis',
  );
  sheet.drawHatchedRectangle([330, 510], 460, 80, 14);
  sheet.drawWidthDimension('Ø1000', [430, 355], 260);
  sheet.drawWidthDimension('1800', [330, 630], 460);
  sheet.drawHeightDimension('300', [270, 510], 80);
  sheet.drawCallout('Concrete pipe, class II', [690, 300], [910, 260]);
  sheet.drawCallout('Backfill in layers of 150', [770, 440], [910, 420]);
}

export function drawSideDrain(sheet: Sheet): void {
  sheet.drawViewTitle('Lined side drain  1:10', [605, 100]);
  sheet.drawLine(
    [
      [260, 280],
      [330, 280],
      [515, 480],
      [695, 480],
      [880, 280],
      [950, 280],
      [720, 535],
      [490, 535],
      [260, 280],
    ],
    'heavy',
  );
  sheet.drawLine([
    [90, 190],
    [200, 280],
    [260, 280],
  ]);
  sheet.drawHatchedRectangle([950, 280], 160, 10);
  sheet.drawLine(
    [
      [605, 250],
      [605, 555],
    ],
    'axis',
  );
  sheet.drawWidthDimension('1800', [330, 230], 550);
  sheet.drawWidthDimension('600', [515, 590], 180);
  sheet.drawHeightDimension('600', [1000, 290], 190);
  sheet.drawCallout('C25 lining, 150 thick', [770, 440], [850, 530]);
}
