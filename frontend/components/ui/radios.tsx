import { View } from 'react-native';
import { cn } from '@/lib/cn';
import type { ChoiceProps } from './segments';
import { Text } from './text';
import { Touchable } from './touchable';

/** One of a few, each on its own line with room for an explanation. */
export function Radios<Value>({ label, options, value, onChange, className }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className={cn('gap-2', className)}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={cn(
              'flex-row items-center gap-3 rounded-xl border px-3.5 py-3',
              chosen ? 'border-primary bg-tint' : 'border-line bg-card',
            )}
          >
            <View
              className={cn(
                'h-6 w-6 items-center justify-center rounded-full border-2',
                chosen ? 'border-accent' : 'border-field',
              )}
            >
              {chosen && <View className="h-3 w-3 rounded-full bg-accent" />}
            </View>
            <View className="flex-1">
              <Text variant="strong">{option.label}</Text>
              {option.detail ? <Text variant="meta">{option.detail}</Text> : null}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
