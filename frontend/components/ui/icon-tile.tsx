import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { Icon, type IconName } from './icon';
import { TONES, type Tone } from './tone';

/** The tinted square that starts a row or, `round`, the disc above a dialog's title. */
export function IconTile({ icon, tone = 'info', round }: { icon: IconName; tone?: Tone; round?: boolean }) {
  const shape = round ? 'h-14 w-14 self-center rounded-full' : 'h-11 w-11 rounded-xl';
  return (
    <View className={cn('items-center justify-center', TONES[tone].surface, shape)}>
      <Icon name={icon} color={TONES[tone].color} size={round ? 26 : 20} />
    </View>
  );
}
