import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Surface } from 'heroui-native/surface';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <Surface className="rounded-b-none p-0">
      <View
        role="tablist"
        className="flex-row px-2 pt-2"
        style={{ paddingBottom: Math.max(8, insets.bottom) }}
      >
        {state.routes.map(({ key, name }, index) => {
          const focused = index === state.index;
          const { title = name, tabBarIcon } = descriptors[key]?.options ?? {};
          return (
            <Tappable
              key={key}
              role="tab"
              aria-selected={focused}
              onPress={() => navigation.navigate(name)}
              className="flex-1 items-center gap-0.5"
            >
              <View className={cn('rounded-full px-4 py-1', focused && 'bg-accent-soft')}>
                {tabBarIcon?.({ focused, color: '', size: 24 })}
              </View>
              <Text variant="axis" numberOfLines={1} className={cn(focused && 'font-bold text-foreground')}>
                {title}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </Surface>
  );
}
