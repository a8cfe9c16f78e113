import { FieldError } from 'heroui-native/field-error';
import { useBottomSheetAwareHandlers } from 'heroui-native/hooks';
import { Input } from 'heroui-native/input';
import { TextField } from 'heroui-native/text-field';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { Text } from './Text';

interface Props<Draft extends FieldValues, Result> extends TextInputProps {
  control: Control<Draft, unknown, Result>;
  name: FieldPath<Draft>;
  label: string;
  hint?: string;
}

/** A text field of a react-hook-form form, with its label above and its error below. It works in sheets too. */
export function Field<Draft extends FieldValues, Result>(props: Props<Draft, Result>): ReactNode {
  const { control, name, label, hint, className, ...input } = props;
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, onBlur } = field;
  const { onFocus } = useBottomSheetAwareHandlers();
  return (
    <TextField isInvalid={fieldState.invalid} className={className}>
      <Text variant="strong">{label}</Text>
      <Input
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onFocus={onFocus}
        onBlur={onBlur}
        variant="primary"
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={cn('text-base', input.multiline && 'min-h-24 py-3')}
        {...input}
      />
      {hint !== undefined && !fieldState.invalid && <Text variant="note">{hint}</Text>}
      <FieldError role="alert" animation={false}>
        {fieldState.error?.message}
      </FieldError>
    </TextField>
  );
}
