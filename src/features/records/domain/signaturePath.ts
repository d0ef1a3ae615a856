/** The coordinate space of every stored signature. */
export const SIGNATURE_SIZE = { width: 300, height: 150 };

const MAX_PATH_LENGTH = 8_000;
const INITIAL_TOLERANCE = 0.5;
/** A smaller mark is an accidental touch. */
const MIN_STROKE_LENGTH = 20;

export interface Point {
  x: number;
  y: number;
}

export type Stroke = Point[];

/** Converts a touch on a pad of `padWidth` to signature coordinates, and keeps it inside them. */
export function scaleToSignature({ x, y }: Point, padWidth: number): Point {
  const scale = SIGNATURE_SIZE.width / padWidth;
  return {
    x: Math.min(Math.max(x * scale, 0), SIGNATURE_SIZE.width),
    y: Math.min(Math.max(y * scale, 0), SIGNATURE_SIZE.height),
  };
}

export function hasMinimumStrokeLength(strokes: Stroke[]): boolean {
  const segmentLengths = strokes.flatMap(stroke =>
    stroke.map((point, index) => getDistance(point, stroke[index - 1] ?? point)),
  );
  return segmentLengths.reduce((total, length) => total + length, 0) >= MIN_STROKE_LENGTH;
}

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  const width = end.x - start.x;
  const height = end.y - start.y;
  const squaredLength = width ** 2 + height ** 2;
  if (squaredLength === 0) return getDistance(point, start);
  const projection = ((point.x - start.x) * width + (point.y - start.y) * height) / squaredLength;
  const fraction = Math.min(Math.max(projection, 0), 1);
  return getDistance(point, { x: start.x + fraction * width, y: start.y + fraction * height });
}

/** Ramer–Douglas–Peucker: drops the points that lie within `tolerance` of the simplified line. */
function simplifyStroke(stroke: Stroke, tolerance: number): Stroke {
  const [start] = stroke;
  const end = stroke.at(-1);
  if (!start || !end || stroke.length <= 2) return stroke;

  const distances = stroke.map(point => getDistanceToSegment(point, start, end));
  const maxDistance = distances.reduce((max, distance) => Math.max(max, distance));
  if (maxDistance <= tolerance) return [start, end];

  const splitIndex = distances.indexOf(maxDistance);
  return [
    ...simplifyStroke(stroke.slice(0, splitIndex + 1), tolerance),
    ...simplifyStroke(stroke.slice(splitIndex), tolerance).slice(1),
  ];
}

/** Returns SVG path data of `M` and `L` commands. A single point becomes a dot. */
export function formatStrokes(strokes: Stroke[]): string {
  return strokes
    .map(stroke => (stroke.length === 1 ? [...stroke, ...stroke] : stroke))
    .map(stroke => `M${stroke.map(({ x, y }) => `${x} ${y}`).join('L')}`)
    .join('');
}

/** Returns path data with integer coordinates, simplified until it fits the server's limit. */
export function encodeSignature(strokes: Stroke[], tolerance = INITIAL_TOLERANCE): string {
  const path = formatStrokes(
    strokes.map(stroke =>
      simplifyStroke(stroke, tolerance).map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) })),
    ),
  );
  if (path.length <= MAX_PATH_LENGTH) return path;
  // Beyond this tolerance every stroke is one segment, so only fewer strokes can fit.
  if (tolerance > SIGNATURE_SIZE.width)
    return path.slice(0, path.lastIndexOf('M', MAX_PATH_LENGTH));
  return encodeSignature(strokes, tolerance * 2);
}
