import colors from './colors.json';

export type ColorScheme = keyof typeof colors;
export type ColorName = keyof typeof colors.light;
export type Palette = Record<ColorName, string>;

/** Each tone has three colors: `<tone>` for text, `<tone>-fill` behind it, `<tone>-solid` for charts. */
export type Tone = 'blue' | 'green' | 'amber' | 'red' | 'violet' | 'teal' | 'gray';

export const PALETTES: Record<ColorScheme, Palette> = colors;

// For props that take no class name. tailwind.config.js has the same sizes as classes.
export const GUTTER = 20;
export const GAP = 12;
export const SANS_FONT_FAMILY = 'Inter';
export const MONO_FONT_FAMILY = 'JetBrains Mono';

export const MAX_CONTENT_WIDTH = 720;
/** Large system text grows up to this factor, which every layout accommodates. */
export const MAX_FONT_SCALE = 1.6;
