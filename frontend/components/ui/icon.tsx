import type Feather from '@expo/vector-icons/Feather';
import type { ColorToken } from '@/lib/theme';
import { Glyph } from './glyph';

export type IconName = keyof typeof Feather.glyphMap;

export interface GlyphProps {
  name: IconName;
  color: ColorToken;
  size: number;
}

/** Decoration only: the words beside an icon, or its button's label, carry the meaning. */
export function Icon({ name, color = 'ink', size = 20 }: Pick<GlyphProps, 'name'> & Partial<GlyphProps>) {
  return <Glyph name={name} color={color} size={size} />;
}
