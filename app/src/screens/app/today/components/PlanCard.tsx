import { dayLabel, type Plan, type PlanDay } from '@apricate/rules';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '@/components/Card';
import { Icon, IconBadge } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useStores } from '@/stores/hooks';
import { useDayLook } from '../../plan/components/day-look';
import { usePlan, type Whereabouts } from '../../plan/hooks/usePlan';
import { usePremium } from '../../premium/PremiumGate';

function DayCard({ day, today }: { day: PlanDay; today: string }): ReactNode {
  const { navigate } = useNavigation();
  const { icon, tone, title, note } = useDayLook(day);
  const label = `Your plan · ${dayLabel(day.date, today)}`;
  const canStart = day.state === 'open' && day.date === today;
  return (
    <Card className="flex-row items-center gap-3 py-3">
      <Tappable
        aria-label={`${label}: ${title}. ${note}`}
        onPress={() => navigate('Plan')}
        className="flex-1 flex-row items-center gap-3"
      >
        <IconBadge of={icon} tone={tone} />
        <View className="flex-1">
          <Text variant="label">{label}</Text>
          <Text variant="figure" className="text-xl">
            {title}
          </Text>
          <Text variant="note" className="tabular-nums">
            {note}
          </Text>
        </View>
        {!canStart && <Icon of={ChevronRight} color="muted" />}
      </Tappable>
      {canStart && (
        <PillButton
          label="Start planned session"
          icon={Play}
          iconOnly
          onPress={() => navigate('SessionSetup', { minutes: day.minutes })}
        />
      )}
    </Card>
  );
}

function CurrentDay({ plan, ...where }: Whereabouts & { plan: Plan }): ReactNode {
  const { current, today } = usePlan(plan, where);
  // A session under way has a card of its own.
  return current && current.state !== 'live' && <DayCard day={current} today={today} />;
}

/** The day's plan, for a subscriber who has one running. */
export function PlanCard(where: Whereabouts): ReactNode {
  const [plan, premium] = [useStore(useStores().plan), usePremium()];
  return plan && premium && <CurrentDay plan={plan} {...where} />;
}
