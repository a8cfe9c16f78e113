import {
  clockLabel,
  coversSpan,
  MINUTE,
  noteSchema,
  PAST_MAX_MIN,
  type PastFault,
  pastSession,
  pastSpan,
  phoneDate,
  type Session,
  type SessionType,
  shiftDate,
  type Span,
  summarise,
  typedNumber,
  typedTime,
} from '@apricate/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { type PathValue, useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { Choice } from '@/components/Segmented';
import { SESSION_NAMES } from '@/lib/format';
import {
  useForecast,
  useHour12,
  useLiveSession,
  useNow,
  usePlace,
  useProfile,
  useStores,
} from '@/stores/hooks';
import { timesLabel } from '../components/session-look';

const USUAL_MIN = 30;
export const TIME_STEP_MIN = 15;

type Draft = Pick<Session, 'type' | 'date' | 'spf' | 'shade' | 'note'> &
  Record<'start' | 'minutes' | 'uv', string> & { uvFrom: 'forecast' | 'own' };

export interface PastForm extends UseFormReturn<Draft, unknown, Session> {
  draft: Draft;
  /** The props for a control that sets one part of the draft. */
  choice<Name extends keyof Draft>(name: Name): Choice<PathValue<Draft, Name>>;
  /** The time entered, as far as it can be read. */
  span: Span;
  /** Whether the saved forecast has the UV for all of that time. */
  cached: boolean;
  /** What would be saved, once the draft is sound. */
  preview: Session | undefined;
}

const uvField = typedNumber({ min: 0.1, max: 20, unit: 'UV', decimals: true });

function minutesField(type: SessionType): z.ZodType<number, string> {
  return typedNumber({ min: 1, max: PAST_MAX_MIN[type], unit: 'min' });
}

const FAULTS = {
  'starts-later': { path: ['start'], message: 'That time is still to come. Choose an earlier time or day.' },
  'ends-later': { path: ['minutes'], message: 'That would end in the future. Shorten it, or start earlier.' },
  'no-uv': { path: ['uv'], message: 'Enter the UV for that time.' },
  'no-sun': {
    path: ['start'],
    message: 'The forecast has no sun at that time. Check the time, or enter the UV yourself.',
  },
};

function explain(found: PastFault, hour12: boolean): { path: string[]; message: string } {
  if (found.fault !== 'overlap') return FAULTS[found.fault];
  const name = SESSION_NAMES[found.other.type].toLowerCase();
  return { path: ['start'], message: `That overlaps your ${name}, ${timesLabel(found.other, hour12)}.` };
}

/** The form for a past session, starting on `initialDate` if given. A valid draft resolves to a `Session`. */
export function usePastForm(initialDate?: string): PastForm {
  const { log, ports } = useStores();
  const [{ skinType, defaultSpf }, now, hour12] = [useProfile(), useNow(), useHour12()];
  const [place, live] = [usePlace(), useLiveSession()];
  const curve = useForecast(place).outlook?.curve ?? [];
  const [id] = useState(() => ports.device.randomId());

  const startField = typedTime(hour12);

  function spanOf({ type, date, start, minutes }: Draft): Span {
    return pastSpan({
      date,
      start: startField.safeParse(start).data ?? 12 * 60,
      minutes: minutesField(type).safeParse(minutes).data ?? 1,
    });
  }

  const schema = z.custom<Draft>().transform((draft, context) => {
    const { type, date, spf, shade } = draft;
    const givesUv = type !== 'sunbed' && (draft.uvFrom === 'own' || !coversSpan(curve, spanOf(draft)));
    const { data, error } = z
      .object({ start: startField, minutes: minutesField(type), uv: uvField.nullable(), note: noteSchema })
      .safeParse({ ...draft, uv: givesUv ? draft.uv : null });
    error?.issues.forEach(({ path, message }) => context.addIssue({ code: 'custom', path, message }));
    if (!data) return z.NEVER;

    // Two days each way reach a session that was dated in any other time zone.
    const logged = log.between(shiftDate(date, -2), shiftDate(date, 2)).filter((each) => each.id !== id);
    const others = live ? [summarise(live, now), ...logged] : logged;
    const result = pastSession({ id, type, date, spf, ...data }, { now, skinType, place, curve, others });
    if (!('fault' in result)) return { ...result, note: data.note.trim(), shade };
    context.addIssue({ code: 'custom', ...explain(result, hour12) });
    return z.NEVER;
  });

  const defaultStartAt = now - (now % (TIME_STEP_MIN * MINUTE)) - USUAL_MIN * MINUTE;
  const form = useForm<Draft, unknown, Session>({
    resolver: zodResolver(schema),
    defaultValues: {
      ...{ type: 'sun', spf: defaultSpf, uvFrom: 'forecast', uv: '', minutes: '', shade: null, note: '' },
      date: initialDate ?? phoneDate(defaultStartAt),
      start: clockLabel(defaultStartAt, hour12),
    },
  });
  const draft = useWatch({ control: form.control, compute: (values: Draft) => values });
  const span = spanOf(draft);

  // One field can mend another's fault, as an earlier day does for a time still to come.
  const { trigger } = form;
  const { isSubmitted } = form.formState;
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [draft, isSubmitted, trigger]);

  return {
    ...form,
    draft,
    span,
    cached: coversSpan(curve, span),
    preview: schema.safeParse(draft).data,
    choice: (name) => ({
      value: form.getValues(name),
      onChange: (value) => form.setValue(name, value, { shouldDirty: true }),
    }),
  };
}
