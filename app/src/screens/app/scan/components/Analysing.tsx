import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { PhotoCard } from './PhotoCard';

export function Analysing({ id }: { id: string }): ReactNode {
  const ink = useThemeColor('accent-soft-foreground');
  return (
    <PhotoCard
      id={id}
      title="Analysing your photo"
      text="This takes a few seconds. You can go back meanwhile: the result will be in your history."
    >
      <View className="size-16 items-center justify-center rounded-full bg-accent-soft">
        <ActivityIndicator color={ink} size="large" aria-hidden />
      </View>
    </PhotoCard>
  );
}
