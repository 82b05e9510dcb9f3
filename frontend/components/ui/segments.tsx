import { cn } from '@/lib/cn';
import { Choices, type ChoiceProps } from './choices';
import { Text } from './text';

const classOf = (chosen: boolean) =>
  cn(
    'max-w-full grow items-center justify-center rounded-[10px] border px-3',
    chosen ? 'border-line bg-card' : 'border-transparent',
  );

/** Two to four views of one screen: a grey track with the chosen one raised. */
export function Segments<Value>({ className, ...choice }: ChoiceProps<Value>) {
  return (
    <Choices
      tabs
      {...choice}
      className={cn('flex-row flex-wrap rounded-xl border border-line bg-fill p-0.5', className)}
      classOf={classOf}
    >
      {({ label }, chosen) => (
        <Text variant="label" className={cn('text-center', !chosen && 'text-soft')}>
          {label}
        </Text>
      )}
    </Choices>
  );
}
