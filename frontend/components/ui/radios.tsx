import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { Choices, type ChoiceProps } from './choices';
import { Text } from './text';

const classOf = (chosen: boolean) =>
  cn(
    'flex-row items-center gap-3 rounded-xl border px-3.5 py-3',
    chosen ? 'border-primary bg-tint' : 'border-line bg-card',
  );

/** One of a few, each on its own line with room for an explanation. */
export function Radios<Value>({ className, ...choice }: ChoiceProps<Value>) {
  return (
    <Choices {...choice} className={cn('gap-2', className)} classOf={classOf}>
      {({ label, detail }, chosen) => (
        <>
          <View
            className={cn(
              'h-6 w-6 items-center justify-center rounded-full border-2',
              chosen ? 'border-accent' : 'border-field',
            )}
          >
            {chosen && <View className="h-3 w-3 rounded-full bg-accent" />}
          </View>
          <View className="flex-1">
            <Text variant="strong">{label}</Text>
            {detail ? <Text variant="meta">{detail}</Text> : null}
          </View>
        </>
      )}
    </Choices>
  );
}
