import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  className?: string;
}

/** Two to four views of one screen: a grey track with the chosen one raised. */
export function Segments<Value>({ label, options, value, onChange, className }: ChoiceProps<Value>) {
  return (
    <View
      role="tablist"
      aria-label={label}
      className={cn('flex-row flex-wrap rounded-xl border border-line bg-fill p-0.5', className)}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            className={cn(
              'max-w-full grow items-center justify-center rounded-[10px] border px-3',
              chosen ? 'border-line bg-card' : 'border-transparent',
            )}
          >
            <Text variant="label" className={cn('text-center', !chosen && 'text-soft')}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
