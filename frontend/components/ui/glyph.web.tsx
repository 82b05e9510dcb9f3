import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json';
import type { GlyphProps } from './icon';

/** The library's component would wait for its font, then draw every icon a second time. */
export function Glyph({ name, color, size }: GlyphProps) {
  const style = { width: '1em', height: '1em', font: `${size / 16}rem/1 Feather`, color: `var(--${color})` };
  return (
    <span aria-hidden style={style} className="block shrink-0 select-none">
      {String.fromCodePoint(glyphs[name])}
    </span>
  );
}
