import { generateNumber } from './random.js';

type Point = [x: number, y: number];

/** One rise and fall of the pen. A negative `height` descends, and `loopWidth` opens it to a loop. */
interface Arch {
  height: number;
  loopWidth: number;
}

const POINTS_PER_ARCH = 18;
const ARCH_WIDTH = 17;
// In the signature's viewBox, 0 0 300 150.
const BASELINE_Y = 98;
const CENTER_X = 145;
const MAX_WIDTH = 215;

/** FNV-1a, 32-bit, over the UTF-16 code units of `text`. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** Must equal the app's hash, or the app labels the signatures as older than the text. */
export function hashBriefingText(
  text: Record<'topic' | 'method' | 'qualityRequirements' | 'safetyMeasures', string>,
): string {
  const sections = [text.topic, text.method, text.qualityRequirements, text.safetyMeasures];
  return hashText(sections.map(section => section.trim()).join('\n'))
    .toString(16)
    .padStart(8, '0');
}

const ARCHES_BY_LETTER: [letters: RegExp, arches: Arch[]][] = [
  [
    /[HKMNW]/,
    [
      { height: 68, loopWidth: 2 },
      { height: 52, loopWidth: 1 },
    ],
  ],
  [/[ACDEGOQS]/, [{ height: 62, loopWidth: 20 }]],
  [
    /[JYZ]/,
    [
      { height: 66, loopWidth: 10 },
      { height: -34, loopWidth: 11 },
    ],
  ],
  [/[A-Z]/, [{ height: 70, loopWidth: 12 }]],
  [/[bdfhklt]/, [{ height: 48, loopWidth: 8 }]],
  [
    /[gjpqy]/,
    [
      { height: 17, loopWidth: 5 },
      { height: -32, loopWidth: 9 },
    ],
  ],
  [/[aeo]/, [{ height: 19, loopWidth: 7 }]],
  [/[mnr]/, [{ height: 17, loopWidth: -3 }]],
  [/./, [{ height: 18, loopWidth: 2 }]],
];

function listArches(word: string): Arch[] {
  return [...word].flatMap(
    letter => ARCHES_BY_LETTER.find(([letters]) => letters.test(letter))?.[1] ?? [],
  );
}

/** Traces each arch as a cycloid, with y measured upwards from the baseline. */
function traceWord(word: string, startX: number): Point[] {
  return listArches(word).flatMap(({ height, loopWidth }, archIndex) => {
    const variedHeight = height * generateNumber(0.8, 1.1);
    return Array.from({ length: POINTS_PER_ARCH }, (_value, pointIndex): Point => {
      const progress = pointIndex / POINTS_PER_ARCH;
      const angle = progress * 2 * Math.PI;
      return [
        startX + (archIndex + progress) * ARCH_WIDTH + loopWidth * Math.sin(angle),
        (variedHeight * (1 - Math.cos(angle))) / 2,
      ];
    });
  });
}

/** Returns SVG path data. The slant and underline depend on `name`, so a person signs consistently. */
export function generateSignaturePath(name: string): string {
  const strokes: Point[][] = [];
  let width = 0;
  for (const word of name.split(' ')) {
    strokes.push(traceWord(word, width));
    width += (listArches(word).length + 0.7) * ARCH_WIDTH;
  }
  const nameHash = hashText(name);
  if (nameHash % 3 === 0) {
    strokes.push([
      [width * 0.1, -20],
      [width * 0.5, -14],
      [width, -12],
    ]);
  }

  const scaleX = Math.min(1.5, MAX_WIDTH / width);
  const slant = 0.15 + (nameHash % 5) * 0.08;
  const rise = (nameHash % 7) * 0.014;
  function formatPoint([x, y]: Point): string {
    const offsetX = (x - width / 2) * scaleX;
    return `${Math.round(CENTER_X + offsetX + y * slant)} ${Math.round(BASELINE_Y - y - offsetX * rise)}`;
  }
  return strokes.map(points => `M${points.map(formatPoint).join(' L')}`).join(' ');
}
