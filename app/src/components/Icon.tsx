import { type ThemeColor, useThemeColor } from 'heroui-native/hooks';
import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export const TONES = {
  accent: { tint: 'bg-accent-soft', text: 'text-accent-soft-foreground', ink: 'accent-soft-foreground' },
  success: { tint: 'bg-success-soft', text: 'text-success-soft-foreground', ink: 'success-soft-foreground' },
  warning: { tint: 'bg-warning-soft', text: 'text-warning-soft-foreground', ink: 'warning-soft-foreground' },
  danger: { tint: 'bg-danger-soft', text: 'text-danger-soft-foreground', ink: 'danger-soft-foreground' },
  plain: { tint: 'bg-default', text: 'text-foreground', ink: 'foreground' },
} as const;

export type Tone = keyof typeof TONES;

interface IconProps {
  of: LucideIcon;
  color?: ThemeColor;
  size?: number;
  strokeWidth?: number;
}

export function Icon({ of: Glyph, color = 'foreground', size = 20, strokeWidth = 2 }: IconProps): ReactNode {
  const value = useThemeColor(color);
  return (
    <View aria-hidden>
      <Glyph color={value} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}

interface BadgeProps {
  of: LucideIcon;
  tone?: Tone;
  large?: boolean;
  className?: string;
}

/** An icon on a tinted disc. */
export function IconBadge({ of, tone = 'accent', large, className }: BadgeProps): ReactNode {
  const { tint, ink } = TONES[tone];
  return (
    <View
      className={cn(
        'items-center justify-center rounded-full',
        large ? 'size-16' : 'size-10',
        tint,
        className,
      )}
    >
      <Icon of={of} color={ink} size={large ? 30 : 20} />
    </View>
  );
}
