import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Tone, TONES } from './Icon';
import { PillButton } from './PillButton';
import { Text } from './Text';

export interface Action {
  label: string;
  onPress: () => unknown;
  busy?: boolean;
}

interface Props {
  icon: LucideIcon;
  title: string;
  text?: string;
  tone?: Tone;
  action?: Action;
}

/** A tinted banner. Warnings are announced as they appear. */
export function Notice({ icon, title, text, tone = 'plain', action }: Props): ReactNode {
  const urgent = tone === 'danger' || tone === 'warning';
  return (
    <View role={urgent ? 'alert' : undefined} className={cn('gap-3 rounded-3xl p-4', TONES[tone].tint)}>
      <View className="flex-row gap-3">
        <Icon of={icon} color={TONES[tone].ink} size={22} />
        <View className="flex-1 gap-0.5">
          <Text variant="strong" className={TONES[tone].text}>
            {title}
          </Text>
          {text !== undefined && (
            <Text variant="note" className="text-foreground">
              {text}
            </Text>
          )}
        </View>
      </View>
      {action && <PillButton variant="tertiary" className="bg-surface" {...action} />}
    </View>
  );
}
