import { PageSizes, rgb, type PDFDocument, type PDFPage } from '@cantoo/pdf-lib';
import { Typeface } from './typeface';

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 54;
const WIDTH = PAGE_WIDTH - 2 * MARGIN;
const [TOP, BOTTOM] = [PAGE_HEIGHT - MARGIN, MARGIN + 10];
const LABEL_WIDTH = 112;
const LEADING = 1.55;

const hex = (value: number) => rgb((value >> 16) / 255, ((value >> 8) & 255) / 255, (value & 255) / 255);
const [INK, GREY, BLUE, RULE] = [hex(0x0f172a), hex(0x475569), hex(0x2563eb), hex(0xcbd5e1)];

const STYLES = {
  kicker: { face: 'bold', size: 10, color: BLUE },
  title: { face: 'bold', size: 19, color: INK },
  heading: { face: 'bold', size: 12.5, color: INK },
  name: { face: 'bold', size: 10.5, color: INK },
  good: { face: 'bold', size: 10.5, color: hex(0x067647) },
  bad: { face: 'bold', size: 10.5, color: hex(0xb42318) },
  body: { face: 'regular', size: 9, color: INK },
  quiet: { face: 'regular', size: 9, color: GREY },
  code: { face: 'mono', size: 9, color: INK },
  footer: { face: 'regular', size: 7.5, color: GREY },
} as const;

export type Style = keyof typeof STYLES;
type Faces = Record<(typeof STYLES)[Style]['face'], Typeface>;

/** Text across the page, text beside a label, a gap in points, or a thin line. */
export type Part = { text: string; style?: Style; label?: string } | { gap: number } | 'rule';

/** Lays blocks out down A4 pages. A block is split only if it is longer than a page. */
export class Sheet {
  private page: PDFPage;
  private y = TOP;

  private constructor(
    private readonly pdf: PDFDocument,
    private readonly faces: Faces,
  ) {
    this.page = pdf.addPage(PageSizes.A4);
    this.page.drawRectangle({ x: 0, y: PAGE_HEIGHT - 8, width: PAGE_WIDTH, height: 8, color: BLUE });
  }

  static async start(pdf: PDFDocument): Promise<Sheet> {
    return new Sheet(pdf, {
      regular: await Typeface.embed(pdf, 'DejaVuSans'),
      bold: await Typeface.embed(pdf, 'DejaVuSans-Bold'),
      mono: await Typeface.embed(pdf, 'DejaVuSansMono'),
    });
  }

  add(block: Part[]): void {
    const rows = block.flatMap((part) => this.measure(part));
    const whole = rows.reduce((sum, { height }) => sum + height, 0);
    if (whole <= TOP - BOTTOM) this.makeRoom(whole);
    for (const { height, draw } of rows) {
      this.makeRoom(height);
      draw?.();
      this.y -= height;
    }
  }

  addFooters(text: (page: number, pages: number) => string): void {
    const pages = this.pdf.getPages();
    pages.forEach((page, index) => {
      this.page = page;
      this.write(text(index + 1, pages.length), 'footer', MARGIN, MARGIN - 8);
    });
  }

  private makeRoom(height: number): void {
    if (this.y - height >= BOTTOM) return;
    this.page = this.pdf.addPage(PageSizes.A4);
    this.y = TOP;
  }

  private measure(part: Part): { height: number; draw?: () => void }[] {
    if (part === 'rule') {
      const draw = () =>
        this.page.drawRectangle({ x: MARGIN, y: this.y - 7, width: WIDTH, height: 0.5, color: RULE });
      return [{ height: 14, draw }];
    }
    if ('gap' in part) return [{ height: part.gap }];

    const { text, label, style = 'body' } = part;
    const { face, size } = STYLES[style];
    const indent = label ? LABEL_WIDTH : 0;
    return this.faces[face].wrap(text, size, WIDTH - indent).map((line, index) => ({
      height: size * LEADING,
      draw: () => {
        if (label && index === 0) this.write(label, 'quiet', MARGIN, this.y);
        this.write(line, style, MARGIN + indent, this.y);
      },
    }));
  }

  private write(line: string, style: Style, left: number, top: number): void {
    const { face, size, color } = STYLES[style];
    const typeface = this.faces[face];
    let x = left;
    for (const run of typeface.runs(line)) {
      this.page.drawText(run, { x, y: top - size, size, color, font: typeface.font });
      x += typeface.width(run, size);
    }
  }
}
