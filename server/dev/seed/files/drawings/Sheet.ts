import { degrees, grayscale, type PDFFont, type PDFPage } from 'pdf-lib';

export type Point = [x: number, y: number];

const LINE_STYLES = {
  heavy: { borderWidth: 1.8 },
  outline: { borderWidth: 1.1 },
  thin: { borderWidth: 0.45 },
  hidden: { borderWidth: 0.7, borderDashArray: [5, 3] },
  axis: { borderWidth: 0.45, borderDashArray: [14, 3, 2, 3] },
};
const INK_COLOR = grayscale(0.08);
const TABLE_ROW_HEIGHT = 22;

type LineStyle = keyof typeof LINE_STYLES;

/** Returns `start`, `start + step`, … up to and including `end`. */
export function listSteps(start: number, end: number, step: number): number[] {
  const length = Math.floor((end - start) / step) + 1;
  return Array.from({ length }, (_value, index) => start + index * step);
}

/** Drafting operations on one PDF page, in points from its top-left corner. */
export class Sheet {
  private readonly page: PDFPage;
  private readonly font: PDFFont;

  constructor(page: PDFPage, font: PDFFont) {
    this.page = page;
    this.font = font;
    page.setFont(font);
    page.setFontColor(INK_COLOR);
  }

  drawLine(points: Point[], style: LineStyle = 'outline'): void {
    this.drawPath(`M${points.join(' L')}`, style);
  }

  drawRectangle([x, y]: Point, width: number, height: number, style: LineStyle = 'outline'): void {
    this.drawPath(`M${x},${y} h${width} v${height} h${-width} Z`, style);
  }

  drawCircle([x, y]: Point, radius: number, style: LineStyle = 'outline'): void {
    const halfCircle = `a${radius},${radius} 0 1 0`;
    this.drawPath(
      `M${x - radius},${y} ${halfCircle} ${2 * radius},0 ${halfCircle} ${-2 * radius},0`,
      style,
    );
  }

  /** Draws a rectangle filled with 45° lines that are `spacing` apart. */
  drawHatchedRectangle([x, y]: Point, width: number, height: number, spacing = 9): void {
    this.drawRectangle([x, y], width, height);
    for (const offset of listSteps(spacing, width + height, spacing)) {
      const start: Point = [x + Math.min(offset, width), y + Math.max(0, offset - width)];
      const end: Point = [x + Math.max(0, offset - height), y + Math.min(offset, height)];
      this.drawLine([start, end], 'thin');
    }
  }

  drawText(text: string, [x, y]: Point, size = 10): void {
    this.page.drawText(text, { x, y: this.page.getHeight() - y, size, lineHeight: size * 1.6 });
  }

  drawCenteredText(text: string, [x, y]: Point, size = 10): void {
    this.drawText(text, [x - this.font.widthOfTextAtSize(text, size) / 2, y], size);
  }

  drawViewTitle(title: string, [x, y]: Point): void {
    const text = title.toUpperCase();
    const halfWidth = this.font.widthOfTextAtSize(text, 14) / 2;
    this.drawCenteredText(text, [x, y], 14);
    this.drawPath(`M${x - halfWidth},${y + 5} H${x + halfWidth}`, 'heavy');
    this.drawPath(`M${x - halfWidth},${y + 9} H${x + halfWidth}`, 'thin');
  }

  drawWidthDimension(label: string, [x, y]: Point, width: number): void {
    this.drawPath(`M${x},${y - 7} v14 m0,-7 h${width} m0,-7 v14`, 'thin');
    this.drawPath(`M${x - 3},${y + 3} l6,-6 m${width - 6},6 l6,-6`, 'outline');
    this.drawCenteredText(label, [x + width / 2, y - 4], 9);
  }

  drawHeightDimension(label: string, [x, y]: Point, height: number): void {
    this.drawPath(`M${x - 7},${y} h14 m-7,0 v${height} m-7,0 h14`, 'thin');
    this.drawPath(`M${x - 3},${y + 3} l6,-6 m-6,${height + 6} l6,-6`, 'outline');
    const labelY = y + (height + this.font.widthOfTextAtSize(label, 9)) / 2;
    this.page.drawText(label, {
      x: x - 4,
      y: this.page.getHeight() - labelY,
      size: 9,
      rotate: degrees(90),
    });
  }

  /** Draws `text` at the given point, with a leader line to `target`. */
  drawCallout(text: string, target: Point, [x, y]: Point): void {
    this.drawLine([target, [x, y], [x + this.font.widthOfTextAtSize(text, 10) + 8, y]], 'thin');
    this.drawCircle(target, 1);
    this.drawText(text, [x + 4, y - 4]);
  }

  drawTable(rows: string[][], [x, y]: Point, columnWidth: number): void {
    rows.forEach((cells, rowIndex) => {
      cells.forEach((text, columnIndex) => {
        const left = x + columnIndex * columnWidth;
        const top = y + rowIndex * TABLE_ROW_HEIGHT;
        this.drawRectangle([left, top], columnWidth, TABLE_ROW_HEIGHT, 'thin');
        this.drawCenteredText(text, [left + columnWidth / 2, top + 15], 9);
      });
    });
  }

  private drawPath(pathData: string, style: LineStyle): void {
    const origin = { x: 0, y: this.page.getHeight() };
    this.page.drawSvgPath(pathData, { ...origin, borderColor: INK_COLOR, ...LINE_STYLES[style] });
  }
}
