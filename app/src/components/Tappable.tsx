import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** Any area that can be pressed: a button by default, tall enough for a wet thumb, dimmed while held. */
export function Tappable({ className, ...props }: PressableProps): ReactNode {
  return <Pressable role="button" className={cn('min-h-12 active:opacity-60', className)} {...props} />;
}
