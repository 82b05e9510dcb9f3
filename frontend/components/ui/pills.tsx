import { ScrollView, View } from 'react-native';
import { cn } from '@/lib/cn';
import type { ChoiceProps } from './segments';
import { Text } from './text';
import { Touchable } from './touchable';

/** One of several, the chosen one dark. They wrap, unless `scroll` keeps them on one line. */
export function Pills<Value>({
  label,
  options,
  value,
  onChange,
  className,
  scroll,
}: ChoiceProps<Value> & { scroll?: boolean }) {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      className={cn('flex-row gap-2', !scroll && ['flex-wrap', className])}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={cn(
              'min-w-11 max-w-full items-center justify-center rounded-3xl border px-4 py-1',
              chosen ? 'border-ink bg-ink' : 'border-line bg-card',
            )}
          >
            <Text variant="label" className={chosen ? 'text-card' : 'text-soft'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
  return scroll ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className={cn('shrink-0 grow-0', className)}
    >
      {group}
    </ScrollView>
  ) : (
    group
  );
}
