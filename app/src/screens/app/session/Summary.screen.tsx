import { clockLabel, type LiveSession, NOTE_MAX_CHARS, noteSchema, summarise } from '@apricate/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useToast } from 'heroui-native/toast';
import { type ReactNode, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/Confirm.sheet';
import { Field } from '@/components/Field';
import { ButtonRow, PillButton } from '@/components/PillButton';
import { SessionFigures } from '@/components/SessionFigures';
import { ShadePicker } from '@/components/ShadePicker';
import { DetailLayout } from '@/layouts/Detail.layout';
import { SESSION_NAMES } from '@/lib/format';
import { useAttempt } from '@/lib/useAttempt';
import { useSheet } from '@/lib/useSheet';
import { useHour12, useStores } from '@/stores/hooks';
import { Corrections } from './components/Corrections';

const resolver = zodResolver(z.object({ note: noteSchema }));
const ENDINGS = {
  person: '',
  countdown: '',
  pause: ' · ended after a long pause',
  sunset: ' · ended at sunset',
};

interface Props {
  session: LiveSession;
  end: NonNullable<LiveSession['end']>;
}

export function SummaryScreen({ session, end }: Props): ReactNode {
  const { amend, save, discard } = useStores().session;
  const [hour12, attempt, { toast }] = [useHour12(), useAttempt(), useToast()];
  const [confirmDiscard, sheet] = useSheet();
  const { control, handleSubmit, subscribe } = useForm({
    resolver,
    mode: 'onChange',
    defaultValues: { note: session.note },
  });
  const result = summarise(session, end.at);
  const times = `${clockLabel(result.startAt, hour12)}–${clockLabel(result.endAt, hour12)}`;

  // The draft is stored with the session, so neither going back nor a restart loses it.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => amend({ note: [...values.note].slice(0, NOTE_MAX_CHARS).join('') }),
      }),
    [subscribe, amend],
  );

  const submit = handleSubmit(async () => (await attempt(save)) && toast.show('Saved to your log'));
  const footer = (
    <ButtonRow>
      <PillButton label="Discard" variant="tertiary" large className="grow" onPress={confirmDiscard} />
      <PillButton label="Save" large className="grow-3" onPress={submit} />
    </ButtonRow>
  );

  return (
    <DetailLayout title="Session summary" footer={footer}>
      <Card title={SESSION_NAMES[session.type]} note={times + ENDINGS[end.by]}>
        <SessionFigures session={result} />
      </Card>
      <Corrections session={session} />
      <Card title="Your shade now" note="Optional. It draws your progress chart.">
        <ShadePicker
          label="Your shade now"
          skinType={session.skinType}
          value={session.shade}
          onChange={(shade) => amend({ shade: shade === session.shade ? null : shade })}
        />
        <Field control={control} name="note" label="Note" placeholder="How did your skin feel?" multiline />
      </Card>
      <ConfirmSheet
        {...sheet}
        title="Discard this session?"
        note="Its sun will no longer count toward today's burn risk. Discard it only if you were not really in the sun."
        action={{ label: 'Discard session', onPress: discard }}
      />
    </DetailLayout>
  );
}
