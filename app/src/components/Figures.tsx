import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconBadge } from './Icon';
import { Text } from './Text';

interface Figure {
  icon: LucideIcon;
  value: string;
  label: string;
}

/** Two or three figures side by side, each under a tinted icon. */
export function Figures({ items }: { items: Figure[] }): ReactNode {
  return (
    <View className="-mx-3 flex-row">
      {items.map(({ icon, value, label }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className={cn('flex-1 items-center px-0.5', index > 0 && 'border-l border-border')}
        >
          <IconBadge of={icon} className="mb-2" />
          <Text
            variant="figure"
            className="text-center text-[20px] leading-7"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value}
          </Text>
          <Text variant="axis" className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
