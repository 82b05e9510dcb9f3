import feather from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf';
import latin400 from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import latin600 from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import latin700 from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import extended400 from '@fontsource/inter/files/inter-latin-ext-400-normal.woff2';
import extended600 from '@fontsource/inter/files/inter-latin-ext-600-normal.woff2';

const LATIN = 'U+0000-00FF, U+2000-206F, U+20AC, U+2212';
const EXTENDED = 'U+0100-02BA, U+1E00-1EFF';

const FACES = [
  [latin400, '400', LATIN],
  [latin600, '600', LATIN],
  [latin700, '700', LATIN],
  [extended400, '400', EXTENDED],
  [extended600, '600', EXTENDED],
  [extended600, '700', EXTENDED],
] as const;

function add(face: FontFace, atOnce: boolean): void {
  document.fonts.add(face);
  if (atOnce) face.load().catch(() => undefined);
}

/** The faces that every screen needs are fetched at once, and the others when some text needs them. */
export function addFonts(): void {
  add(new FontFace('Feather', `url("${feather}")`, { display: 'block' }), true);
  for (const [file, weight, unicodeRange] of FACES) {
    add(
      new FontFace('Inter', `url("${file}")`, { weight, unicodeRange, display: 'swap' }),
      unicodeRange === LATIN,
    );
  }
}
