import type { ReactNode } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import type { Form } from '@/hooks/use-form';
import { cn } from '@/lib/cn';

export interface FieldProps<Values extends FieldValues> {
  form: Form<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
  className?: string;
}

/** One field's value and problem. Changing the value clears the problem. */
export function useField<Values extends FieldValues>({
  form,
  name,
}: Pick<FieldProps<Values>, 'form' | 'name'>) {
  const { field, fieldState } = useController({ control: form.fields.control, name });
  return {
    value: field.value,
    attach: field.ref,
    problem: fieldState.error?.message,
    change(value: unknown): void {
      if (fieldState.error) form.fields.clearErrors(name);
      field.onChange(value);
    },
  };
}

interface Props {
  label?: string;
  hint?: string;
  problem?: string;
  className?: string;
  children: ReactNode;
}

/** A label above a control, and under it the problem or else the hint. */
export function Field({ label, hint, problem, className, children }: Props) {
  return (
    <View className={cn('gap-1.5', className)}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {problem ? (
        <Text key="problem" role="alert" className="text-sm text-bad">
          {problem}
        </Text>
      ) : hint ? (
        <Text variant="meta">{hint}</Text>
      ) : null}
    </View>
  );
}
