import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Input, type InputProps } from '@/components/ui/input';
import { Field, useField, type FieldProps } from './field';

type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Omit<InputProps, 'value' | 'ref'> & {
    /** A button beside the text. */
    beside?: ReactNode;
    /** Enter sends the form. For forms of one or two fields. */
    submits?: boolean;
  };

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { form, name, label, hint, className, beside, submits, ...input } = props;
  const { value, attach, problem, change } = useField({ form, name });
  return (
    <Field label={label} hint={hint} problem={problem} className={className}>
      <View className="flex-row gap-2">
        <Input
          ref={attach}
          aria-label={label}
          value={value}
          invalid={Boolean(problem)}
          onChangeText={change}
          onSubmitEditing={submits ? form.submit : undefined}
          className="flex-1"
          {...input}
        />
        {beside}
      </View>
    </Field>
  );
}
