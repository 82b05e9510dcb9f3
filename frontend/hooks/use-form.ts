import { describe } from '@resident/contract/errors';
import type { Reading } from '@resident/contract/reading';
import type * as Schemas from '@resident/contract/schemas';
import { instantAt, minutesOf } from '@resident/contract/time';
import { useEffect, useRef, useState } from 'react';
import {
  useForm as useFields,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { Write } from '@/api/use-write';
import { Failure } from '@/lib/failure';
import { currentLocale } from '@/lib/i18n';
import { useDraft } from './use-draft';

type Readers<Values> = { [Name in keyof Values]?: (typed: string) => Reading<unknown> };

/** The form's values, with typed text replaced by what its reader made of it, if anything. */
type Read<Values, R> = {
  [Name in keyof Values]: R extends Record<Name, (typed: string) => Reading<infer Value>>
    ? Value | undefined
    : Values[Name];
};

interface FormOptions<Values, R, Input, Result> {
  initial: Values;
  /** Fields whose text must be read first, such as `{ amount_ore: readAmount }`. */
  read?: R;
  /** Shapes the values as the call wants them. Left out when they already are. */
  toInput?(values: Read<Values, R>): FieldValues;
  /** The server's own schema, so that every problem shows at once. zod is loaded on first use. */
  schema?(schemas: typeof Schemas): Parameters<typeof Schemas.check>[0];
  /** The form field that shows a problem with an input field of another name. */
  shownAt?: Record<string, Path<Values>>;
  write: Write<Input, Result>;
  /** Keeps what is typed under this name until it is sent, so that leaving the screen loses nothing. */
  draft?: string;
  onDone?(result: Result): void;
}

/** What a submit button or a dialog needs of a form. */
export interface Submission {
  submit(): void;
  busy: boolean;
  /** A failure that belongs to no field. */
  error: unknown;
}

export interface Form<Values extends FieldValues> extends Submission {
  fields: UseFormReturn<Values>;
}

const loadSchemas = () =>
  import('@resident/contract/schemas').catch(() => {
    throw new Failure('unreachable');
  });

async function inputFrom<Values extends FieldValues, R extends Readers<Values>>(
  values: Values,
  { read, toInput, schema }: Pick<FormOptions<Values, R, never, never>, 'read' | 'toInput' | 'schema'>,
): Promise<unknown> {
  const readValues: FieldValues = { ...values };
  let problems: Schemas.FieldProblems = {};
  for (const [name, reader] of Object.entries(
    (read ?? {}) as Record<string, (typed: string) => Reading<unknown>>,
  )) {
    const { value, problem } = reader(values[name]);
    readValues[name] = value;
    if (problem) problems[name] = values[name].trim() ? problem : { code: 'required' };
  }

  let input = toInput ? toInput(readValues as Read<Values, R>) : readValues;
  if (schema) {
    const schemas = await loadSchemas();
    const result = schemas.check(schema(schemas), input);
    if (result.problems) {
      // What is missing because a field could not be read is that field's problem, and no other's.
      const unreadable = Object.keys(problems).length > 0;
      const others = Object.entries(result.problems).filter(
        ([name]) => !unreadable || input[name.replace(/\..*/, '')] !== undefined,
      );
      problems = { ...Object.fromEntries(others), ...problems };
    } else input = result.data as FieldValues;
  }

  const messages = Object.entries(problems).map(([name, problem]) => [
    name,
    describe(problem, currentLocale()),
  ]);
  if (messages.length > 0) throw new Failure('invalid', { fields: Object.fromEntries(messages) });
  return input;
}

/** A form that checks its input as the server will, sends it, and shows each problem beside its field. */
export function useForm<Values extends FieldValues, Input, Result, R extends Readers<Values> = object>(
  options: FormOptions<Values, R, Input, Result>,
): Form<Values> {
  const draft = useDraft<Values>(options.draft);
  const [defaultValues] = useState(() => ({ ...options.initial, ...draft.read() }) as DefaultValues<Values>);
  const fields = useFields<Values>({ defaultValues });
  const [state, setState] = useState<{ busy: boolean; error?: unknown }>({ busy: false });
  const sending = useRef(false);

  useEffect(
    () =>
      fields.subscribe({
        formState: { values: true },
        callback: ({ values, name }) => void (name && draft.save(values)),
      }),
    [fields, draft],
  );

  /** Gives the failure back, less the problems that a field now shows. */
  function showProblems(error: unknown): unknown {
    if (!(error instanceof Failure) || !error.details.fields) return error;
    const unshown: Record<string, string> = {};
    const shown = new Map<string, string>();
    for (const [inputName, message] of Object.entries(error.details.fields)) {
      const candidates = [options.shownAt?.[inputName], inputName, inputName.split('.')[0]];
      const name = candidates.find((candidate) => candidate && fields.control._names.mount.has(candidate));
      if (name) shown.set(name, message);
      else unshown[inputName] = message;
    }
    const first = Object.keys(options.initial).find((name) => shown.has(name));
    for (const [name, message] of shown) {
      fields.setError(name as Path<Values>, { message }, { shouldFocus: name === first });
    }
    return Object.keys(unshown).length > 0 ? new Failure('invalid', { fields: unshown }) : undefined;
  }

  async function submit(): Promise<void> {
    if (sending.current) return;
    sending.current = true;
    setState({ busy: true });
    fields.clearErrors();
    try {
      const result = await options.write.mutateAsync((await inputFrom(fields.getValues(), options)) as Input);
      draft.drop();
      setState({ busy: false });
      options.onDone?.(result);
    } catch (error) {
      setState({ busy: false, error: showProblems(error) });
    } finally {
      sending.current = false;
    }
  }

  return { fields, submit: () => void submit(), busy: state.busy, error: state.error };
}

/** Reads a field that holds a whole number; empty is null. */
export function readWholeNumber(typed: string): Reading<number | null> {
  const text = typed.trim();
  if (text === '') return { value: null };
  return /^\d{1,9}$/.test(text) ? { value: Number(text) } : { problem: { code: 'whole_number' } };
}

/** The moment that a date field and a time field give together, once both can be read. */
export const momentOf = (date?: string, time?: string): Date | undefined =>
  date && time ? instantAt(date, minutesOf(time)) : undefined;
