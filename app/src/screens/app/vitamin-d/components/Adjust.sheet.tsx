import { ADJUST_MAX_IU, plainDigits, typedNumber, type VitDDay } from '@apricate/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Field } from '@/components/Field';
import { PillButton } from '@/components/PillButton';
import { Segmented } from '@/components/Segmented';
import { Sheet, type SheetControl } from '@/components/Sheet';
import { countLabel } from '@/lib/format';
import { useAttempt } from '@/lib/useAttempt';
import { useStores } from '@/stores/hooks';

const resolver = zodResolver(
  z.object({ amount: typedNumber({ min: -ADJUST_MAX_IU, max: ADJUST_MAX_IU, unit: 'IU' }) }),
);
const SIGN = /^[+-]/;
const SIGNS = [
  { value: '+', label: 'Add' },
  { value: '-', label: 'Subtract' },
];

export function signedIu(iu: number): string {
  return iu === 0 ? '0' : `${iu < 0 ? '−' : '+'}${countLabel(Math.abs(iu))}`;
}

export function AdjustSheet({ day, ...sheet }: SheetControl & { day: VitDDay }): ReactNode {
  const [{ vitaminD }, attempt] = [useStores(), useAttempt()];
  const { control, handleSubmit, reset, setValue } = useForm({ resolver, defaultValues: { amount: '' } });
  const typed = plainDigits(useWatch({ control, name: 'amount' }));
  // A number pad has no minus key. Where a sign can be typed, the choice follows it.
  const [chosen, setChosen] = useState('+');
  const sign = SIGN.exec(typed)?.[0] ?? chosen;

  function choose(value: string): void {
    setChosen(value);
    if (SIGN.test(typed)) setValue('amount', typed.replace(SIGN, ''));
  }

  async function adjust(byIu: number): Promise<void> {
    if (!(await attempt(() => vitaminD.adjust(day.date, byIu)))) return;
    sheet.onClose();
    reset();
    setChosen('+');
  }

  const submit = handleSubmit(({ amount }) => adjust(Math.abs(amount) * (sign === '-' ? -1 : 1)));
  return (
    <Sheet
      {...sheet}
      title="Adjust today"
      note="Add a supplement or a meal, or subtract if you were covered up."
    >
      <Segmented label="Add or subtract" options={SIGNS} value={sign} onChange={choose} />
      <Field
        control={control}
        name="amount"
        label="Amount (IU)"
        hint="10 µg on a label is 400 IU."
        inputMode="numeric"
        onSubmitEditing={() => void submit()}
      />
      <PillButton label={sign === '-' ? 'Subtract from today' : 'Add to today'} large onPress={submit} />
      {day.manualIu !== 0 && (
        <PillButton
          label={`Clear today's ${signedIu(day.manualIu)} IU`}
          variant="tertiary"
          onPress={() => adjust(-day.manualIu)}
        />
      )}
    </Sheet>
  );
}
