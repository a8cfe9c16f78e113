import type { Plan } from '@apricate/rules';
import type { ReactNode } from 'react';
import { PillButton } from '@/components/PillButton';
import { Sheet, type SheetControl } from '@/components/Sheet';
import { useAttempt } from '@/lib/useAttempt';
import { useStores } from '@/stores/hooks';
import { ScheduleFields, useScheduleForm } from './ScheduleFields';

export function ScheduleSheet({ plan, ...sheet }: SheetControl & { plan: Plan }): ReactNode {
  const [stores, attempt] = [useStores(), useAttempt()];
  const { control, handleSubmit } = useScheduleForm(plan);
  const submit = handleSubmit(async (schedule) => {
    if (await attempt(() => stores.plan.save({ ...plan, ...schedule }))) sheet.onClose();
  });
  return (
    <Sheet {...sheet} title="Days and times">
      <ScheduleFields control={control} />
      <PillButton label="Save" large onPress={submit} />
    </Sheet>
  );
}
