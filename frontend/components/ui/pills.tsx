import { ScrollView } from 'react-native';
import { cn } from '@/lib/cn';
import { Choices, type ChoiceProps } from './choices';
import { Text } from './text';

const classOf = (chosen: boolean) =>
  cn(
    'min-w-11 max-w-full items-center justify-center rounded-3xl border px-4 py-1',
    chosen ? 'border-ink bg-ink' : 'border-line bg-card',
  );

interface Props<Value> extends ChoiceProps<Value> {
  /** Keeps them on one line. */
  scroll?: boolean;
  /** Gives them one width, for two-digit figures that should stand in columns. */
  even?: boolean;
}

/** One of several, the chosen one dark. */
export function Pills<Value>({ className, scroll, even, ...choice }: Props<Value>) {
  const group = (
    <Choices
      {...choice}
      className={cn('flex-row gap-2', !scroll && ['flex-wrap', className])}
      classOf={(chosen) => cn(classOf(chosen), even && 'min-w-[2.75rem] grow basis-[14%] px-0')}
    >
      {({ label }, chosen) => (
        <Text variant="label" className={chosen ? 'text-card' : 'text-soft'}>
          {label}
        </Text>
      )}
    </Choices>
  );
  if (!scroll) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className={cn('shrink-0 grow-0', className)}
    >
      {group}
    </ScrollView>
  );
}
