import { VIT_D_GOAL_IU, type VitDDay } from '@apricate/rules';
import Diff from 'lucide-react-native/icons/diff';
import Pill from 'lucide-react-native/icons/pill';
import Sun from 'lucide-react-native/icons/sun';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Figures } from '@/components/Figures';
import { NumberSheet } from '@/components/Number.sheet';
import { ButtonRow, PillButton } from '@/components/PillButton';
import { Ring } from '@/components/Ring';
import { Text } from '@/components/Text';
import { countLabel, pctLabel } from '@/lib/format';
import { useEditProfile } from '@/lib/useEditProfile';
import { useSheet } from '@/lib/useSheet';
import { useProfile } from '@/stores/hooks';
import { AdjustSheet, signedIu } from './Adjust.sheet';

export function RingCard({ day }: { day: VitDDay }): ReactNode {
  const [{ vitDGoalIu }, edit] = [useProfile(), useEditProfile()];
  const [adjust, adjustSheet] = useSheet();
  const [editGoal, goalSheet] = useSheet();
  const [total, goal, share] = [countLabel(day.totalIu), countLabel(vitDGoalIu), day.totalIu / vitDGoalIu];
  return (
    <Card>
      <Ring
        share={share}
        color={share >= 1 ? 'success' : 'accent'}
        label={`Vitamin D today: an estimated ${total} of ${goal} IU`}
      >
        <Text variant="label">Today (estimate)</Text>
        <Text variant="display" className={total.length > 5 ? 'text-4xl' : 'text-5xl leading-14'}>
          {total}
        </Text>
        <Text variant="axis" className="text-[16px] leading-6">
          of {goal} IU
        </Text>
      </Ring>
      <Figures
        items={[
          { icon: Sun, label: 'From the sun', value: countLabel(day.sessionIu) },
          { icon: Pill, label: 'Adjusted', value: signedIu(day.manualIu) },
          {
            icon: Target,
            label: 'Of your goal',
            value: pctLabel(Math.floor((100 * day.totalIu) / vitDGoalIu)),
          },
        ]}
      />
      <ButtonRow>
        <PillButton label="Adjust" icon={Diff} className="grow" onPress={adjust} />
        <PillButton label="Edit goal" variant="tertiary" className="grow" onPress={editGoal} />
      </ButtonRow>
      <AdjustSheet {...adjustSheet} day={day} />
      <NumberSheet
        {...goalSheet}
        title="Daily goal"
        note="Your goal never adds to your safe minutes. A doctor can tell you what is right for you."
        label="Goal (IU)"
        field={{ ...VIT_D_GOAL_IU, unit: 'IU' }}
        value={vitDGoalIu}
        onSave={(value) => edit({ vitDGoalIu: value })}
      />
    </Card>
  );
}
