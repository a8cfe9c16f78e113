import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

/** Text follows the phone's size setting up to this factor. */
export const MAX_TEXT_SCALE = 2;

const VARIANTS = {
  display: { style: 'font-bold text-6xl tabular-nums tracking-tight', scale: 1 },
  title: { style: 'font-bold text-3xl tracking-tight', scale: 1.3 },
  figure: { style: 'font-bold text-2xl tabular-nums', scale: 1.3 },
  heading: { style: 'font-semibold text-xl', scale: 1.75 },
  strong: { style: 'font-semibold text-base', scale: MAX_TEXT_SCALE },
  body: { style: 'font-normal text-base', scale: MAX_TEXT_SCALE },
  note: { style: 'font-normal text-sm text-muted', scale: MAX_TEXT_SCALE },
  label: { style: 'font-semibold text-xs uppercase tracking-wider text-muted', scale: 1.3 },
  axis: { style: 'font-medium text-xs tabular-nums text-muted', scale: 1.3 },
};

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
}

export function Text({ variant = 'body', className, ...props }: Props): ReactNode {
  const { style, scale } = VARIANTS[variant];
  return (
    <NativeText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      maxFontSizeMultiplier={scale}
      className={cn('text-foreground', style, className)}
      {...props}
    />
  );
}
