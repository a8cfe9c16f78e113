import { Surface } from 'heroui-native/surface';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './Text';

interface Props extends ViewProps {
  title?: string;
  note?: string;
  /** Sits to the right of the title. */
  aside?: ReactNode;
}

export function Card({ title, note, aside, className, children, ...props }: Props): ReactNode {
  return (
    <Surface className={cn('gap-4', className)} {...props}>
      {title !== undefined && (
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
          <View className="shrink grow basis-36">
            <Text variant="heading">{title}</Text>
            {note !== undefined && <Text variant="note">{note}</Text>}
          </View>
          {aside}
        </View>
      )}
      {children}
    </Surface>
  );
}
