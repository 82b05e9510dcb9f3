import { View, type ViewProps } from 'react-native';
import { cn } from '@/lib/cn';

export const CARD = 'rounded-2xl border border-line bg-card p-4 web:shadow-sm';

export function Card({ className, ...props }: ViewProps) {
  return <View className={cn(CARD, 'gap-3', className)} {...props} />;
}
