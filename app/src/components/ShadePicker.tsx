import { type Shade, SHADES, type SkinType } from '@apricate/rules';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SHADE_NAMES, SKIN } from '@/lib/skin';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  skinType: SkinType;
  value: Shade | null;
  onChange: (shade: Shade) => void;
}

/** Five real tones, starting from the person's own. */
export function ShadePicker({ label, skinType, value, onChange }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="-mx-2 flex-row">
      {SHADES.map((shade) => (
        <Tappable
          key={shade}
          role="radio"
          aria-checked={shade === value}
          aria-label={`Shade ${shade}, ${SHADE_NAMES[shade]}`}
          onPress={() => onChange(shade)}
          className="flex-1 items-center gap-1"
        >
          <View
            className={cn(
              'rounded-full border-2 p-0.75',
              shade === value ? 'border-foreground' : 'border-transparent',
            )}
          >
            <View
              className="size-10 rounded-full border border-border"
              style={{ backgroundColor: SKIN[skinType].tones[shade] }}
            />
          </View>
          <Text variant="axis" className={cn(shade === value && 'font-bold text-foreground')}>
            {SHADE_NAMES[shade]}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}
