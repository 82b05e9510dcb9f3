/**
 * pdf-lib's own `attach` holds a file in memory twice and compresses it on the main thread. Here the
 * original is streamed from disk, as it is, into a gap that the written PDF leaves for it.
 */
import { PDFName, PDFStream, PDFString, type PDFDict, type PDFDocument } from '@cantoo/pdf-lib';

export const ORIGINAL_NAME = 'original.pdf';

/** Counts as `size` bytes in every length and offset, but writes none, and notes where they belong. */
class Gap extends PDFStream {
  position = 0;

  constructor(
    dict: PDFDict,
    private readonly size: number,
  ) {
    super(dict);
  }

  override getContents = (): Uint8Array => new Uint8Array();
  override getContentsSize = (): number => this.size;

  override copyBytesInto(buffer: Uint8Array, offset: number): number {
    const written = super.copyBytesInto(buffer, offset);
    this.position = offset + written - '\nendstream'.length;
    return written;
  }
}

/** The PDF's bytes before and after an original of `size` bytes. */
export async function saveAroundOriginal(pdf: PDFDocument, size: number) {
  const { context, catalog } = pdf;
  const gap = new Gap(
    context.obj({ Type: 'EmbeddedFile', Subtype: 'application/pdf', Params: { Size: size } }),
    size,
  );
  // Not UTF-16, in which `pdfdetach -savefile` does not find the name.
  const name = PDFString.of(ORIGINAL_NAME);
  const file = context.register(
    context.obj({
      Type: 'Filespec',
      F: name,
      UF: name,
      EF: { F: context.register(gap) },
    }),
  );
  catalog.set(PDFName.of('Names'), context.obj({ EmbeddedFiles: { Names: [name, file] } }));
  catalog.set(PDFName.of('PageMode'), PDFName.of('UseAttachments'));

  const bytes = await pdf.save({ useObjectStreams: false });
  return { head: bytes.slice(0, gap.position), tail: bytes.slice(gap.position, bytes.length - size) };
}
