import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json';
import type { GlyphProps } from './icon';

/** Icons grow with the reader's text, as far as their tiles and buttons have room. */
const MOST_GROWTH = 1.3;

/** The library's component would wait for its font, then draw every icon a second time. */
export function Glyph({ name, color, size }: GlyphProps) {
  const style = {
    width: '1em',
    height: '1em',
    font: `min(${size / 16}rem, ${size * MOST_GROWTH}px)/1 Feather`,
    color: `var(--${color})`,
  };
  return (
    <span aria-hidden style={style} className="block shrink-0 select-none">
      {String.fromCodePoint(glyphs[name])}
    </span>
  );
}
