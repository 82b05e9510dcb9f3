import Feather from '@expo/vector-icons/Feather';
import { View } from 'react-native';
import { useColors, type ColorToken } from '@/lib/theme';

export type IconName = keyof typeof Feather.glyphMap;

/** Decoration only: the words beside an icon, or its button's label, carry the meaning. */
export function Icon({
  name,
  color = 'ink',
  size = 20,
}: {
  name: IconName;
  color?: ColorToken;
  size?: number;
}) {
  return (
    <View aria-hidden style={{ width: size, height: size }} className="items-center justify-center">
      <Feather name={name} size={size} color={useColors()[color]} />
    </View>
  );
}
