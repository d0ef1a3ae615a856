import { PageSizes, PDFDocument, StandardFonts } from 'pdf-lib';
import { listSteps, type Point, Sheet } from './drawings/Sheet.js';

const OPTIMUM_MOISTURE = 12.4;
const MAX_DRY_DENSITY = 1.94;
const TESTED_MOISTURES = [8.3, 10.2, 12.1, 14.3, 16.2];

function getDryDensity(moisture: number): number {
  return MAX_DRY_DENSITY - 0.008 * (moisture - OPTIMUM_MOISTURE) ** 2;
}

function getChartPoint(moisture: number): Point {
  return [90 + (moisture - 8) * 48, 330 + (MAX_DRY_DENSITY - getDryDensity(moisture)) * 1300];
}

/** Renders the laboratory's one-page report on the embankment's fill material. */
export async function renderCompactionReport(): Promise<Uint8Array> {
  const document = await PDFDocument.create({ updateMetadata: false });
  const sheet = new Sheet(
    document.addPage(PageSizes.A4),
    await document.embedFont(StandardFonts.Helvetica),
  );
  sheet.drawViewTitle('Compaction test report', [298, 80]);
  sheet.drawText(
    'Site laboratory, contract QS-TJ2\nMaterial: weathered sandstone, borrow pit 2\nMethod: heavy compaction, three layers of 98 blows',
    [58, 130],
  );
  sheet.drawTable(
    [
      ['Moisture (%)', ...TESTED_MOISTURES.map(String)],
      ['Density (g/cm³)', ...TESTED_MOISTURES.map(moisture => getDryDensity(moisture).toFixed(2))],
    ],
    [58, 200],
    80,
  );

  sheet.drawRectangle([58, 280], 480, 280);
  sheet.drawLine(listSteps(8, 16.6, 0.2).map(getChartPoint), 'heavy');
  TESTED_MOISTURES.forEach(moisture => sheet.drawCircle(getChartPoint(moisture), 4));
  listSteps(8, 16, 2).forEach(moisture =>
    sheet.drawCenteredText(`${moisture}%`, [getChartPoint(moisture)[0], 576]),
  );
  sheet.drawText(
    `Maximum dry density: ${MAX_DRY_DENSITY} g/cm³\nOptimum moisture content: ${OPTIMUM_MOISTURE}%`,
    [58, 630],
    12,
  );
  return document.save();
}
