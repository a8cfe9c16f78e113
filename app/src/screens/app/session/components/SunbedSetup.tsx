import {
  clockLabel,
  dayLabel,
  HOUR,
  phoneDate,
  riskPct,
  shiftDate,
  SUNBED_JM2_PER_MIN,
  sunbedOffer,
  typedNumber,
} from '@apricate/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import Play from 'lucide-react-native/icons/play';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { AlertsNotice } from '@/components/AlertsNotice';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { PillButton } from '@/components/PillButton';
import { RiskMeter } from '@/components/RiskMeter';
import { StateCard } from '@/components/StateCard';
import { DetailLayout } from '@/layouts/Detail.layout';
import { BLOCK_TEXTS } from '@/lib/offer';
import { useStart } from '@/lib/useStart';
import { useHour12, useLiveSession, useNow, useProfile, useStores, useTodayTotals } from '@/stores/hooks';
import { TurnsRow } from './TurnsRow';

const REST_HOURS = 48;

function RecentSunbedNotice(): ReactNode {
  const [now, hour12, live] = [useNow(), useHour12(), useLiveSession()];
  const today = phoneDate(now);
  const logged = useStores().log.between(shiftDate(today, -3), shiftDate(today, 1));
  const last = [live, ...logged].find((session) => session?.type === 'sunbed');
  if (!last || now - last.startAt >= REST_HOURS * HOUR) return null;
  return (
    <Notice
      icon={Clock}
      tone="warning"
      title={`Your last sunbed was under ${REST_HOURS} hours ago`}
      text={`${dayLabel(last.date, today)} at ${clockLabel(last.startAt, hour12)}. A burn can take two days to show in full.`}
    />
  );
}

export function SunbedSetup({ typePicker }: { typePicker: ReactNode }): ReactNode {
  const [{ skinType }, today] = [useProfile(), useTodayTotals()];
  const { capMin, maxMin, suggestedMin } = sunbedOffer(skinType, today);
  const field = typedNumber({ min: 1, max: maxMin, unit: 'min' });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ minutes: field })),
    mode: 'onChange',
    defaultValues: { minutes: String(suggestedMin) },
  });
  const minutes = field.safeParse(useWatch({ control, name: 'minutes' })).data;
  const [turns, setTurns] = useState(false);
  const start = useStart();
  const open = suggestedMin > 0;
  const submit = handleSubmit((form) => start({ type: 'sunbed', spf: 0, turns, ...form }));
  const footer = (
    <PillButton
      label={open && minutes ? `Start ${minutes} min` : 'Start'}
      icon={Play}
      large
      disabled={!open}
      onPress={submit}
    />
  );

  return (
    <DetailLayout title="New session" footer={footer}>
      {typePicker}
      <RecentSunbedNotice />
      {open ? (
        <Card>
          <Field
            control={control}
            name="minutes"
            label="Minutes on the sunbed"
            hint={`${suggestedMin} min fits your skin today. The cap is ${capMin} min a day.`}
            inputMode="numeric"
          />
          {minutes !== undefined && (
            <RiskMeter
              title="Burn risk afterwards"
              pct={riskPct(today.doseJm2 + minutes * SUNBED_JM2_PER_MIN, skinType)}
              note={minutes > suggestedMin ? `More than ${suggestedMin} min may burn.` : undefined}
            />
          )}
        </Card>
      ) : (
        <StateCard icon={TriangleAlert} {...BLOCK_TEXTS['used-up']} />
      )}
      {open && <TurnsRow minutes={minutes ?? suggestedMin} value={turns} onChange={setTurns} />}
      <AlertsNotice />
      <Notice
        icon={Info}
        tone={skinType === 1 ? 'danger' : 'plain'}
        title="Sunbeds raise the risk of skin cancer"
        text="They are not for under-18s, and are not advised for skin type I. Wear eye protection."
      />
    </DetailLayout>
  );
}
