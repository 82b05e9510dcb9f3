import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';

/** `done` runs from 0 to 1. */
export function Progress({ label, done, className }: { label: string; done: number; className?: string }) {
  const percent = Math.round(done * 100);
  return (
    <View role="progressbar" aria-label={label} aria-valuenow={percent} className={cn('gap-2', className)}>
      <Text variant="meta" numberOfLines={2}>
        {label}
      </Text>
      <View className="h-1.5 overflow-hidden rounded-full bg-tint-line">
        <View className="h-full rounded-full bg-primary" style={{ width: `${Math.max(percent, 3)}%` }} />
      </View>
    </View>
  );
}
