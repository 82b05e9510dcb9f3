import fs from 'node:fs/promises';
import { createRequire } from 'node:module';
import * as fontkit from '@cantoo/fontkit';
import type { PDFDocument, PDFFont } from '@cantoo/pdf-lib';

const packages = createRequire(import.meta.url);

/** Characters that leave no ink could hide or reorder text. The two joiners belong to Persian spelling. */
const INVISIBLE = /(?![\u200c\u200d])[\p{C}\p{Default_Ignorable_Code_Point}]/u;
const RIGHT_TO_LEFT =
  /([\p{sc=Arabic}\p{sc=Hebrew}](?:[\p{sc=Arabic}\p{sc=Hebrew}\p{M}\u200c\u200d ]*[\p{sc=Arabic}\p{sc=Hebrew}\p{M}])?)/u;

const codePointOf = (character: string): number => character.codePointAt(0) ?? 0;
const spellOut = (character: string): string =>
  `[U+${codePointOf(character).toString(16).toUpperCase().padStart(4, '0')}]`;

/** An embedded font that can set any text: what it has no letter for is written as its code point. */
export class Typeface {
  private readonly widths = new Map<string, number>();

  private constructor(
    readonly font: PDFFont,
    private readonly has: (codePoint: number) => boolean,
  ) {}

  static async embed(pdf: PDFDocument, name: string): Promise<Typeface> {
    const bytes = await fs.readFile(packages.resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`));
    const face = fontkit.create(bytes) as fontkit.Font;
    pdf.registerFontkit(fontkit);
    const font = await pdf.embedFont(bytes, { subset: true, features: { liga: false, kern: false } });
    return new Typeface(font, (codePoint) => face.hasGlyphForCodePoint(codePoint));
  }

  width(text: string, size: number): number {
    const known = this.widths.get(text) ?? this.font.widthOfTextAtSize(text, 1);
    this.widths.set(text, known);
    return known * size;
  }

  /** The library sets each piece of text in one direction, so Arabic and Hebrew are handed to it apart. */
  runs(line: string): string[] {
    return line.split(RIGHT_TO_LEFT).filter(Boolean);
  }

  /** Breaks at spaces, and inside a word only when the word alone is too wide. */
  wrap(text: string, size: number, width: number): string[] {
    const lines: string[] = [];
    let used = Infinity;
    const add = (piece: string, joint: string): void => {
      const needed = this.width(joint, size) + this.width(piece, size);
      const fits = used + needed <= width;
      lines.push(fits ? `${lines.pop()}${joint}${piece}` : piece);
      used = fits ? used + needed : this.width(piece, size);
    };
    for (const word of text.normalize('NFC').split(/\s+/).filter(Boolean)) {
      const letters = [...word].map((one) =>
        this.has(codePointOf(one)) && !INVISIBLE.test(one) ? one : spellOut(one),
      );
      if (this.width(letters.join(''), size) <= width) add(letters.join(''), ' ');
      else letters.forEach((letter, index) => add(letter, index === 0 ? ' ' : ''));
    }
    return lines;
  }
}
