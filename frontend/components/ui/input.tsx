import type { Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { cn } from '@/lib/cn';
import { useColors } from '@/lib/theme';
import { Icon } from './icon';

export const INPUT = 'min-h-12 min-w-0 rounded-xl border border-field bg-card px-3.5 py-2.5';

export interface InputProps extends TextInputProps {
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ invalid, className, ...props }: InputProps) {
  return (
    <TextInput
      aria-invalid={invalid}
      placeholderTextColor={useColors().soft}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={cn(
        INPUT,
        // iOS sets a field's text off centre when it has a line height.
        'font-sans text-[1rem] web:text-base text-ink web:text-ellipsis',
        props.multiline && 'min-h-28',
        invalid && 'border-bad',
        className,
      )}
      {...props}
    />
  );
}

export function SearchBox({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange(text: string): void;
}) {
  return (
    <View className="justify-center">
      <Input
        aria-label={label}
        placeholder={label}
        inputMode="search"
        autoCorrect={false}
        maxLength={100}
        value={value}
        onChangeText={onChange}
        className="pl-11"
      />
      <View className="absolute left-3.5" style={{ pointerEvents: 'none' }}>
        <Icon name="search" color="soft" />
      </View>
    </View>
  );
}
