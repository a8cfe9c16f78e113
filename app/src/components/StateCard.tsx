import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { IconBadge, type Tone } from './Icon';
import type { Action } from './Notice';
import { PillButton } from './PillButton';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  text: string;
  tone?: Tone;
  action?: Action;
  /** Further buttons. */
  children?: ReactNode;
}

/** An empty, failed or blocked state, with what to do next. */
export function StateCard({ icon, title, text, tone, action, children }: Props): ReactNode {
  return (
    <Card className="gap-3">
      <View className="items-center gap-2 px-2 py-4">
        <IconBadge of={icon} tone={tone} large className="mb-2" />
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        <Text className="text-center text-muted">{text}</Text>
      </View>
      {action && <PillButton {...action} />}
      {children}
    </Card>
  );
}
