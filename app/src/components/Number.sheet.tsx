import { type NumberField, typedNumber } from '@apricate/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Field } from './Field';
import { PillButton } from './PillButton';
import { Sheet, type SheetControl } from './Sheet';

interface Props extends SheetControl {
  title: string;
  note: string;
  label: string;
  field: NumberField;
  /** The stored value, or null to start empty. */
  value: number | null;
  /** Resolving to false keeps the sheet open with its draft. */
  onSave: (value: number) => Promise<boolean> | void;
}

/** A sheet that asks for one number. */
export function NumberSheet({ label, field, value, onSave, ...sheet }: Props): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ amount: typedNumber(field) })),
    values: { amount: String(value ?? '') },
  });
  const submit = handleSubmit(async ({ amount }) => {
    if ((await onSave(amount)) !== false) sheet.onClose();
  });
  return (
    <Sheet {...sheet}>
      <Field
        control={control}
        name="amount"
        label={label}
        inputMode="numeric"
        onSubmitEditing={() => void submit()}
      />
      <PillButton label="Done" large onPress={submit} />
    </Sheet>
  );
}
