import { dayLabel, daysBetween, type Plan, PLAN_DAYS, type PlanDay } from '@apricate/rules';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '@/components/Card';
import { Icon, IconBadge } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { Row, RowGroup } from '@/components/Rows';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useStores } from '@/stores/hooks';
import { useDayLook } from '../../plan/components/day-look';
import { type PlanView, usePlan, type Whereabouts } from '../../plan/hooks/usePlan';
import { FEATURES } from '../../premium/components/features';
import { usePremium } from '../../premium/PremiumGate';

const ENDED_SHOWS_FOR_DAYS = 3;

function DayCard({ day, today, tooStrong }: PlanView & { day: PlanDay }): ReactNode {
  const { navigate } = useNavigation();
  const { icon, tone, title, note } = useDayLook(day);
  const label = `Your plan · ${dayLabel(day.date, today)}`;
  const canStart = day.state === 'open' && day.date === today && !tooStrong;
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
  const [{ navigate }, view] = [useNavigation(), usePlan(plan, where)];
  // A session under way has a card of its own.
  if (view.current) return view.current.state !== 'live' && <DayCard {...view} day={view.current} />;
  if (daysBetween(plan.startDate, view.today) >= PLAN_DAYS + ENDED_SHOWS_FOR_DAYS) return null;
  return (
    <RowGroup>
      <Row icon={FEATURES.plan.icon} title="Your plan has ended" onPress={() => navigate('Plan')} />
    </RowGroup>
  );
}

/** The day's plan, for a subscriber who has one. */
export function PlanCard(where: Whereabouts): ReactNode {
  const [plan, premium] = [useStore(useStores().plan), usePremium()];
  return plan && premium && <CurrentDay plan={plan} {...where} />;
}
