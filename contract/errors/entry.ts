/** One refusal. `{name}` in a text is filled from the problem's params. */
export interface Entry {
  /** Left out for a problem with one field, which is answered as 400 `invalid`. */
  status?: number;
  en: string;
  da: string;
}
