import { expect, test } from 'vitest';
import { textsIn } from '../../locales';

/** Each key, with the placeholders that its text uses. */
const shape = (texts, path = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? {
          key: path + key,
          empty: value.trim() === '',
          uses: [...new Set(value.match(/{{\w+/g))].filter((name) => name !== '{{count').sort(),
        }
      : shape(value, `${path}${key}.`),
  );

const byKey = (entries) => entries.sort((a, b) => a.key.localeCompare(b.key));

test('Danish and English have the same keys and placeholders, and no text is empty', () => {
  const english = byKey(shape(textsIn('en')));
  expect(byKey(shape(textsIn('da')))).toEqual(english);
  expect(english.filter(({ empty }) => empty)).toEqual([]);
});
