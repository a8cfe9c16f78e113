import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { ScanPhoto } from './ScanPhoto';

interface Props {
  id: string;
  title: string;
  text: string;
  /** A badge on the photo's lower edge. */
  children: ReactNode;
}

/** A scan without scores: its photo, and how it stands. */
export function PhotoCard({ id, title, text, children }: Props): ReactNode {
  return (
    <Card className="grow items-center justify-center gap-2 py-6">
      <ScanPhoto id={id} className="aspect-4/5 w-2/3 max-w-72 rounded-3xl" />
      <View className="-mt-11 rounded-full bg-surface p-1.5">{children}</View>
      <View aria-live="polite" className="gap-2 self-stretch">
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        <Text className="text-center text-muted">{text}</Text>
      </View>
    </Card>
  );
}
