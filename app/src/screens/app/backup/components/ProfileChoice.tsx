import { durationLabel, type Profile } from '@apricate/rules';
import { cn } from 'heroui-native/utils';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { countLabel, spfLabel } from '@/lib/format';
import { SHADE_NAMES, skinLabel } from '@/lib/skin';
import { useProfile } from '@/stores/hooks';

export type ProfileSource = 'phone' | 'backup';

const QUESTION = 'Which profile do you want?';
const ALERT_NAMES: Record<string, string> = {
  window: 'Best window',
  highUv: 'High UV',
  turn: 'Turn',
  reapply: 'Reapply',
  water: 'Water',
} satisfies Record<keyof Profile['alerts'], string>;

function inWords(profile: Profile): string[] {
  return [
    skinLabel(profile.skinType),
    `Goal shade: ${SHADE_NAMES[profile.goalShade]}`,
    spfLabel(profile.defaultSpf),
    `${countLabel(profile.vitDGoalIu)} IU a day`,
    `Reapply every ${durationLabel(profile.reapplyMin)}`,
    `Temperatures in °${profile.unitsTemp}`,
    ...Object.entries(profile.alerts).map(([kind, on]) => `${ALERT_NAMES[kind]} alerts ${on ? 'on' : 'off'}`),
  ];
}

interface Props {
  offered: Profile;
  value: ProfileSource | null;
  onChange: (source: ProfileSource) => void;
}

/** The skin type sets the safe minutes, so neither profile wins without being chosen. */
export function ProfileChoice({ offered, value, onChange }: Props): ReactNode {
  const [held, other] = [inWords(useProfile()), inWords(offered)];
  const options = [
    { source: 'backup', title: "The backup's", lines: other.filter((line) => !held.includes(line)) },
    { source: 'phone', title: "This phone's", lines: held.filter((line) => !other.includes(line)) },
  ] as const;
  return (
    <Card title={QUESTION} note="This is where they differ.">
      <View role="radiogroup" aria-label={QUESTION} className="gap-2">
        {options.map(({ source, title, lines }) => {
          const chosen = source === value;
          return (
            <Tappable
              key={source}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(source)}
              className={cn(
                'flex-row items-center gap-3 rounded-2xl border-2 p-3',
                chosen ? 'border-accent' : 'border-border',
              )}
            >
              <View className="flex-1">
                <Text variant="strong">{title}</Text>
                <Text variant="note">{lines.join('\n')}</Text>
              </View>
              <Icon
                of={chosen ? CircleCheck : Circle}
                color={chosen ? 'accent-soft-foreground' : 'muted'}
                size={24}
              />
            </Tappable>
          );
        })}
      </View>
    </Card>
  );
}
