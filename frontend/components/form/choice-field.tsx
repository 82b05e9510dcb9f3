import type { FieldValues } from 'react-hook-form';
import { Checkbox } from '@/components/ui/checkbox';
import type { Option } from '@/components/ui/choices';
import { Pills } from '@/components/ui/pills';
import { Radios } from '@/components/ui/radios';
import { Select } from '@/components/ui/select';
import { Field, useField, type FieldProps } from './field';

const CONTROLS = { pills: Pills, radios: Radios, select: Select };

type Props<Values extends FieldValues> = FieldProps<Values> & {
  options: readonly Option<unknown>[];
  as?: keyof typeof CONTROLS;
};

export function ChoiceField<Values extends FieldValues>({
  form,
  name,
  options,
  as = 'pills',
  ...frame
}: Props<Values>) {
  const { value, problem, change } = useField({ form, name });
  const Control = CONTROLS[as];
  return (
    <Field {...frame} problem={problem}>
      <Control<unknown> label={frame.label} options={options} value={value} onChange={change} />
    </Field>
  );
}

export function CheckboxField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  className,
}: FieldProps<Values>) {
  const { value, problem, change } = useField({ form, name });
  return (
    <Field problem={problem} className={className}>
      <Checkbox label={label} detail={hint} checked={Boolean(value)} onChange={change} />
    </Field>
  );
}
