import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { IconBadge } from './Icon';
import { Text } from './Text';

export interface Point {
  icon: LucideIcon;
  title: string;
  text: string;
}

/** A card of short explanations, each beside an icon. */
export function Points({ title, points }: { title?: string; points: Point[] }): ReactNode {
  return (
    <Card title={title}>
      {points.map((point) => (
        <View key={point.title} className="flex-row gap-3">
          <IconBadge of={point.icon} />
          <View className="flex-1">
            <Text variant="strong">{point.title}</Text>
            <Text variant="note">{point.text}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
