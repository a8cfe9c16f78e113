import { Button } from 'heroui-native/button';
import { type ThemeColor, useThemeColor } from 'heroui-native/hooks';
import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from './Icon';

const INKS = {
  primary: 'accent-foreground',
  tertiary: 'foreground',
  ghost: 'foreground',
  danger: 'danger-foreground',
  'danger-soft': 'danger-soft-foreground',
} satisfies Record<string, ThemeColor>;

interface Props {
  label: string;
  onPress: () => unknown;
  icon?: LucideIcon;
  /** Draws a round button. The label is then only spoken. */
  iconOnly?: boolean;
  variant?: keyof typeof INKS;
  /** For a screen's main action. */
  large?: boolean;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
}

export function PillButton(props: Props): ReactNode {
  const { label, onPress, icon, iconOnly, large, disabled, busy, className } = props;
  const { variant = disabled ? 'tertiary' : 'primary' } = props;
  const ink = useThemeColor(INKS[variant]);
  return (
    <Button
      variant={variant}
      size={large ? 'lg' : 'md'}
      isIconOnly={iconOnly}
      isDisabled={disabled || busy}
      aria-label={label}
      onPress={() => void onPress()}
      className={cn(!iconOnly && ['h-auto max-w-full py-2', large ? 'min-h-14' : 'min-h-12'], className)}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && <Icon of={icon} color={INKS[variant]} />
      )}
      {!iconOnly && <Button.Label className="shrink text-center font-semibold">{label}</Button.Label>}
    </Button>
  );
}

/** Buttons side by side, or stacked when their labels need the room. Give each the class `grow`. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}
