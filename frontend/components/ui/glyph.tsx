import Feather from '@expo/vector-icons/Feather';
import { View } from 'react-native';
import { useColors } from '@/lib/theme';
import type { GlyphProps } from './icon';

export function Glyph({ name, color, size }: GlyphProps) {
  return (
    <View aria-hidden style={{ width: size, height: size }} className="items-center justify-center">
      <Feather name={name} size={size} color={useColors()[color]} />
    </View>
  );
}
