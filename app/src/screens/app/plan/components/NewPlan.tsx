import { draftPlan, placeCalendar, planDays, type Schedule, WEEKDAYS } from '@apricate/rules';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '@/components/Card';
import { PillButton } from '@/components/PillButton';
import { Text } from '@/components/Text';
import { DetailLayout } from '@/layouts/Detail.layout';
import { useAttempt } from '@/lib/useAttempt';
import { useNow, useStores } from '@/stores/hooks';
import { usePlanFacts, type Whereabouts } from '../hooks/usePlan';
import { Basis } from './Basis';
import { FortnightCard } from './FortnightCard';
import { ScheduleFields, useScheduleForm } from './ScheduleFields';

const USUAL: Schedule = { weekdays: [...WEEKDAYS], times: ['morning'] };

interface Props extends Whereabouts {
  /** The schedule of the plan before. */
  last?: Schedule;
  children?: ReactNode;
}

/** The schedule form, over the plan that it would make. */
export function NewPlan({ last = USUAL, children, ...where }: Props): ReactNode {
  const [{ plan, ports }, attempt] = [useStores(), useAttempt()];
  const { today } = placeCalendar(where.outlook, useNow());
  const facts = usePlanFacts(where, today);
  const { control, handleSubmit } = useScheduleForm(last);
  const [weekdays, times] = useWatch({ control, name: ['weekdays', 'times'] });
  const draft = draftPlan({ weekdays, times }, facts);
  const days = planDays(draft, facts);
  const submit = handleSubmit(() =>
    attempt(() => plan.save({ ...draft, id: ports.device.randomId(), createdAt: facts.now })),
  );

  return (
    <DetailLayout title="New plan" footer={<PillButton label="Create plan" large onPress={submit} />}>
      {children}
      <Card>
        <ScheduleFields control={control} />
        {days.some(({ date, session }) => date > today && session?.moved) && (
          <Text variant="note">
            The sun is not always right at those times, so sessions move to the nearest hours with UV from 3
            to 6.
          </Text>
        )}
      </Card>
      {weekdays.length > 0 && times.length > 0 && <FortnightCard days={days} today={today} facts={facts} />}
      <Basis {...where} />
    </DetailLayout>
  );
}
