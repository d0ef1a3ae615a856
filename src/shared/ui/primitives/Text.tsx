import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { usePalette } from '../theme/themeContext';
import { type ColorName, MAX_FONT_SCALE } from '../theme/tokens';

const VARIANT_CLASSES = {
  display: 'font-sans text-[34px] font-bold leading-[42px] tracking-[-0.7px]',
  title: 'font-sans text-[24px] font-bold leading-[30px] tracking-[-0.5px]',
  titleCompact: 'font-sans text-[22px] font-bold leading-[30px] tracking-[-0.5px]',
  heading: 'font-sans text-[18px] font-bold leading-[24px] tracking-[-0.2px]',
  cardTitle: 'font-sans text-[16px] font-semibold leading-[22px]',
  rowTitle: 'font-sans text-[15px] font-semibold leading-[20px]',
  input: 'font-sans text-[16px] font-normal leading-[22px]',
  body: 'font-sans text-[15px] font-normal leading-[21px]',
  bodyMedium: 'font-sans text-[15px] font-medium leading-[21px]',
  label: 'font-sans text-[14px] font-medium leading-[19px]',
  labelStrong: 'font-sans text-[14px] font-semibold leading-[19px]',
  note: 'font-sans text-[14px] font-normal leading-[20px]',
  secondary: 'font-sans text-[13px] font-normal leading-[18px]',
  caption: 'font-sans text-[12px] font-medium leading-[16px]',
  captionStrong: 'font-sans text-[12px] font-semibold leading-[16px]',
  section: 'font-sans text-[12px] font-semibold uppercase leading-[16px] tracking-[0.6px]',
  mono: 'font-mono text-[12px] font-medium leading-[18px]',
  monoLarge: 'font-mono text-[15px] font-medium leading-[21px]',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;

const MUTED_VARIANTS: TextVariant[] = ['secondary', 'section', 'mono'];

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

/** `className` is for layout only: `variant` sets the font and `color` the color. */
export function Text({
  variant = 'body',
  color = MUTED_VARIANTS.includes(variant) ? 'muted-foreground' : 'foreground',
  className = '',
  style,
  ...textProps
}: TextProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`min-w-0 ${VARIANT_CLASSES[variant]} ${className}`}
      style={[{ color: palette[color] }, style]}
      {...textProps}
    />
  );
}
