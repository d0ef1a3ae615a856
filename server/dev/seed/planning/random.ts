// The Park–Miller generator with a fixed seed: every run plans the same data.
const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;
let state = 18_600;

export function generateNumber(min: number, max: number): number {
  state = (state * MULTIPLIER) % MODULUS;
  return min + (state / MODULUS) * (max - min);
}

/** Both bounds are inclusive. */
export function generateInteger(min: number, max: number): number {
  return Math.floor(generateNumber(min, max + 1));
}

export function generateBoolean(probability: number): boolean {
  return generateNumber(0, 1) < probability;
}

export function pickText(texts: string[]): string {
  return texts[generateInteger(0, texts.length - 1)] ?? '';
}

/** Replaces `{lot}` with `lotName`, `{3-8}` with an integer in that range, and `{a|b}` with a or b. */
export function expandTemplate(template: string, lotName = ''): string {
  return template
    .replaceAll('{lot}', lotName)
    .replace(
      /\{(\d+)-(\d+)\}/g,
      (_match, min, max) => `${generateInteger(Number(min), Number(max))}`,
    )
    .replace(/\{([^}]+)\}/g, (_match, options: string) => pickText(options.split('|')));
}
