import { dayLabel } from '@apricate/rules';
import { useToast } from 'heroui-native/toast';
import { type ReactNode, useState } from 'react';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { LeaveGuard } from '@/components/LeaveGuard';
import { PillButton } from '@/components/PillButton';
import { Segmented } from '@/components/Segmented';
import { SessionFigures } from '@/components/SessionFigures';
import { ShadePicker } from '@/components/ShadePicker';
import { Text } from '@/components/Text';
import { DetailLayout } from '@/layouts/Detail.layout';
import type { ScreenProps } from '@/lib/routes';
import { useAttempt } from '@/lib/useAttempt';
import { useDate, useHour12, useProfile, useStores } from '@/stores/hooks';
import { timesLabel } from './components/session-look';
import { SunCard } from './components/SunCard';
import { WhenCard } from './components/WhenCard';
import { usePastForm } from './hooks/usePastForm';

const TYPES = [
  { value: 'sun', label: 'Sun' },
  { value: 'sunbed', label: 'Sunbed' },
  { value: 'outside', label: 'Outside', spoken: 'Time outside' },
] as const;
const FIELD_NAMES = { start: 'start time', minutes: 'minutes', uv: 'UV', note: 'note' };

export function PastSessionScreen({ route }: ScreenProps<'PastSession'>): ReactNode {
  const [{ log }, { skinType }, today, hour12] = [useStores(), useProfile(), useDate(), useHour12()];
  const form = usePastForm(route.params?.date);
  const attempt = useAttempt();
  const { toast } = useToast();
  const { control, choice, draft, formState, handleSubmit, preview } = form;
  const [saved, setSaved] = useState(false);
  // The field at fault may be scrolled out of view, so the footer names it too.
  const [, atFault] = Object.entries(FIELD_NAMES).find(([name]) => name in formState.errors) ?? [];

  const submit = handleSubmit((session) =>
    attempt(() => {
      log.save(session);
      setSaved(true);
      toast.show('Added to your log');
    }),
  );
  const footer = (
    <>
      {atFault && (
        <Text variant="note" className="text-center text-danger-soft-foreground">
          Check the {atFault}.
        </Text>
      )}
      <PillButton label="Add to log" large disabled={saved} onPress={submit} />
    </>
  );

  return (
    <DetailLayout title="Past session" footer={footer}>
      <Segmented label="Session type" options={TYPES} {...choice('type')} />
      <WhenCard form={form} />
      {draft.type !== 'sunbed' && <SunCard form={form} />}
      {preview && (
        <Card title="What it adds" note={`${dayLabel(preview.date, today)}, ${timesLabel(preview, hour12)}`}>
          <SessionFigures session={preview} />
        </Card>
      )}
      <Card title="Your shade afterwards" note="Optional. It draws your progress chart.">
        <ShadePicker
          label="Your shade afterwards"
          skinType={skinType}
          value={draft.shade}
          onChange={(shade) => choice('shade').onChange(shade === draft.shade ? null : shade)}
        />
        <Field control={control} name="note" label="Note" placeholder="How did your skin feel?" multiline />
      </Card>
      <LeaveGuard dirty={formState.isDirty} saved={saved} />
    </DetailLayout>
  );
}
