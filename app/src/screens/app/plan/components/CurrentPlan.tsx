import { dateLabel, daysBetween, type Plan, PLAN_DAYS, planDays, shiftDate } from '@apricate/rules';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/Confirm.sheet';
import { zoneLabel } from '@/components/ForecastCredit';
import { PillButton } from '@/components/PillButton';
import { DetailLayout } from '@/layouts/Detail.layout';
import { useAttempt } from '@/lib/useAttempt';
import { useSheet } from '@/lib/useSheet';
import { useNow, useStores } from '@/stores/hooks';
import { usePlan, type Whereabouts } from '../hooks/usePlan';
import { Basis } from './Basis';
import { DayHero } from './DayHero';
import { DayList } from './DayList';
import { FortnightCard, isSunless, sessionsLabel } from './FortnightCard';
import { NewPlan } from './NewPlan';
import { PlanChart } from './PlanChart';
import { ScheduleSheet } from './Schedule.sheet';

export function CurrentPlan({ plan, ...where }: Whereabouts & { plan: Plan }): ReactNode {
  const [stores, attempt, zone] = [useStores(), useAttempt(), zoneLabel(where.outlook, useNow())];
  const { facts, today, current, tooStrong } = usePlan(plan, where);
  const days = planDays(plan, facts);
  const [[edit, scheduleSheet], [confirmEnd, endSheet]] = [useSheet(), useSheet()];

  if (!current) {
    const done = days.filter(({ state }) => state === 'done').length;
    const last = shiftDate(plan.startDate, PLAN_DAYS - 1);
    return (
      <NewPlan {...where} last={plan}>
        <Card
          title="Your plan has ended"
          note={`${sessionsLabel(done)} from ${dateLabel(plan.startDate, 'd MMM')} to ${dateLabel(last, 'd MMM')}`}
        >
          <PlanChart days={days} />
        </Card>
      </NewPlan>
    );
  }
  return (
    <DetailLayout
      title="Your plan"
      aside={
        <PillButton label="Change days and times" icon={Pencil} iconOnly variant="tertiary" onPress={edit} />
      }
      onRefresh={() => stores.forecasts.refresh(where.place, 0)}
    >
      <DayHero
        tooStrong={tooStrong}
        zone={zone}
        day={current}
        number={daysBetween(plan.startDate, current.date) + 1}
        today={today}
        outlook={where.outlook}
      />
      <FortnightCard days={days} today={today} facts={facts} />
      {!isSunless(days) && <DayList plan={plan} days={days} today={today} zone={zone} />}
      <Basis {...where} />
      <PillButton label="End this plan" variant="danger-soft" onPress={confirmEnd} />
      <ScheduleSheet {...scheduleSheet} plan={plan} />
      <ConfirmSheet
        {...endSheet}
        title="End this plan?"
        note="Your sessions stay in the log, and you can make a new plan at any time."
        action={{ label: 'End plan', onPress: () => attempt(() => stores.plan.save(null)) }}
      />
    </DetailLayout>
  );
}
