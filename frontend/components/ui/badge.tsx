import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TONES, type Tone } from './tone';

export function Badge({
  label,
  tone = 'info',
  icon,
  className,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}) {
  const { surface, text, color } = TONES[tone];
  return (
    <View
      className={cn(
        'max-w-full flex-row items-center gap-1.5 rounded-2xl border px-2.5 py-1',
        surface,
        className,
      )}
    >
      {icon && <Icon name={icon} color={color} size={14} />}
      <Text className={cn('shrink text-xs font-semibold', text)}>{label}</Text>
    </View>
  );
}
