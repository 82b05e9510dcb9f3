const collator = new Intl.Collator('da', { numeric: true });

/** Danish order: Æ, Ø and Å last, and 2B before 10A. */
export const compareText = (a: string, b: string): number => collator.compare(a, b);

const asFloorZero = (label: string): string => label.replace(/\b(kld?|st|stuen)\b/gi, '0 $1');

/** As `compareText`, with the basement and the ground floor, `kld.` and `st.`, before the first floor. */
export const compareUnits = (a: string | null, b: string | null): number =>
  compareText(asFloorZero(a ?? ''), asFloorZero(b ?? ''));

/** Text on one line: breaks, tabs and runs of spaces become one space. */
export const oneLine = (text: string): string => text.replace(/[\s\u0000-\u001f\u007f]+/g, ' ').trim();

/** Equal for texts that differ only in letter case and spacing. */
export const matchKey = (text: string): string => text.normalize('NFC').replace(/\s+/g, '').toLowerCase();

const COLUMN_HEADING =
  /^(bolig(er)?|lejlighed(er)?|enhed(er)?|adresser?|units?|flats?|apartments?|address|labels?)( ?(nr|no|nummer|number)\.?)?:?$/i;

/** The labels in a pasted list, one a line, each once, less a spreadsheet's column heading. */
export function readLabels(text: string): string[] {
  const labels = new Map<string, string>();
  for (const line of text.split(/[\r\n]+/)) {
    const label = oneLine(line);
    if (labels.size === 0 && COLUMN_HEADING.test(label)) continue;
    if (label && !labels.has(matchKey(label))) labels.set(matchKey(label), label);
  }
  return [...labels.values()];
}
