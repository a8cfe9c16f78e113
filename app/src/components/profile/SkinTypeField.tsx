import { SKIN_TYPES } from '@apricate/rules';
import { cn } from 'heroui-native/utils';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { SKIN, skinLabel } from '@/lib/skin';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import type { ProfileForm } from './profile-form';

export function SkinTypeField({ control }: Pick<ProfileForm, 'control'>): ReactNode {
  const { value, onChange } = useController({ control, name: 'skinType' }).field;
  return (
    <View role="radiogroup" aria-label="Skin type" className="gap-2">
      {SKIN_TYPES.map((type) => (
        <Tappable
          key={type}
          role="radio"
          aria-checked={type === value}
          onPress={() => onChange(type)}
          className={cn(
            'flex-row items-center gap-3 rounded-3xl border-2 bg-surface p-3',
            type === value ? 'border-accent' : 'border-surface',
          )}
        >
          <View
            className="size-11 rounded-full border border-border"
            style={{ backgroundColor: SKIN[type].tones[1] }}
          />
          <View className="flex-1">
            <Text variant="strong">{skinLabel(type)}</Text>
            <Text variant="note">{SKIN[type].reaction}</Text>
          </View>
          {type === value && <Icon of={CircleCheck} color="accent-soft-foreground" size={24} />}
        </Tappable>
      ))}
    </View>
  );
}
