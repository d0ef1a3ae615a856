import { type RGB, rgb } from 'pdf-lib/cjs';

import { type ColorName, PALETTES } from '../../../../shared/ui/theme/tokens';

// Lengths are in points. `top` is measured down from the upper edge of an A4 page.

export const PAGE_WIDTH = 595.28;
export const PAGE_HEIGHT = 841.89;
/** The left margin is the wider one, for binding. */
export const CONTENT_LEFT = 56;
export const CONTENT_WIDTH = 499;
export const CONTENT_TOP = 68;
export const CONTENT_BOTTOM = 786;
export const BLOCK_GAP = 12;
export const BODY_FONT_SIZE = 8.5;
export const RULE_WIDTH = 0.5;

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

function getColor(name: ColorName): RGB {
  const getChannel = (offset: number): number =>
    parseInt(PALETTES.light[name].slice(offset, offset + 2), 16) / 255;
  return rgb(getChannel(1), getChannel(3), getChannel(5));
}

export const COLORS = {
  text: getColor('foreground'),
  muted: getColor('gray'),
  pass: getColor('green'),
  fail: getColor('red'),
  failFill: getColor('red-fill'),
  warning: getColor('amber'),
  rule: getColor('gray-solid'),
  labelFill: getColor('muted'),
  primary: getColor('primary'),
  onPrimary: getColor('on-primary'),
  roadMarking: getColor('road-marking'),
};
