import { formatAmount, readAmount } from '@resident/contract/money';
import type { FieldValues } from 'react-hook-form';
import { useField, type FieldProps } from './field';
import { TextField } from './text-field';

/** Holds typed text and shows how it is read. Pair it with `read: { name: readAmount }`. */
export function AmountField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { value: ore } = readAmount(useField(props).value);
  return (
    <TextField {...props} inputMode="decimal" hint={ore === undefined ? props.hint : formatAmount(ore)} />
  );
}
