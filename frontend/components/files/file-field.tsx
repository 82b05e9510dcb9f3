import type { StoredFile } from '@resident/contract/schemas';
import { useEffect, useEffectEvent } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, useField, type FieldProps } from '@/components/form/field';
import { useAttach, type Accept } from '@/hooks/use-attach';
import { AttachControls } from './attach-controls';
import { Attached } from './attached';

/** Stands in the value during an upload. No schema takes it, so the form cannot go without its file. */
const UPLOADING = 'uploading';

type Props<Values extends FieldValues> = FieldProps<Values> & {
  /** Shrinks photos to this many pixels before they are sent. */
  longestEdge?: number;
  onUploaded?(stored: StoredFile): void;
};

interface Holding {
  accept: Accept;
  most: number;
  toValue(paths: string[]): unknown;
}

const pathsIn = (value: unknown): string[] =>
  [value].flat().filter((path): path is string => Boolean(path) && path !== UPLOADING);

function Attachments<Values extends FieldValues>(props: Props<Values> & Holding) {
  const { form, name, accept, most, toValue, longestEdge, onUploaded, ...frame } = props;
  const { t } = useTranslation('files');
  const { value, problem, change } = useField({ form, name });
  const paths = pathsIn(value);

  /** An upload outlasts the render that began it, so this reads the form as it is now. */
  function update(edit: (paths: string[]) => string[], uploading: boolean): void {
    form.fields.clearErrors(name);
    change(toValue([...edit(pathsIn(form.fields.getValues(name))), ...(uploading ? [UPLOADING] : [])]));
  }

  // A draft may have been left in the middle of an upload.
  const dropUnfinished = useEffectEvent(() => {
    if ([value as unknown].flat().includes(UPLOADING)) update((now) => now, false);
  });
  useEffect(() => dropUnfinished(), []);

  const attach = useAttach({
    accept,
    longestEdge,
    room: most - paths.length,
    onBusy: (busy) => update((now) => now, busy),
    onUploaded(stored) {
      update((now) => [...now, stored.file_path], true);
      onUploaded?.(stored);
    },
  });
  const busy = attach.sending !== undefined;
  const full = paths.length >= most;
  const limits = most > 1 ? t('mostPhotos', { most }) : full ? undefined : t(`accepts.${accept}`);
  const shownProblem = busy ? t('stillUploading') : paths.length === 0 ? t('required') : problem;

  return (
    <Field {...frame} hint={frame.hint ?? limits} problem={problem && shownProblem}>
      {paths.map((path) => (
        <Attached
          key={path}
          path={path}
          onRemove={() => update((now) => now.filter((kept) => kept !== path), busy)}
        />
      ))}
      <AttachControls attach={attach} accept={accept} full={full} />
    </Field>
  );
}

/** One file, uploaded as soon as it is chosen. The value is its `file_path`, or empty. */
export function FileField<Values extends FieldValues>({
  accept = 'any',
  ...field
}: Props<Values> & { accept?: Accept }) {
  return <Attachments {...field} accept={accept} most={1} toValue={(paths) => paths[0] ?? ''} />;
}

/** Up to `most` photos. The value is their paths. */
export function PhotosField<Values extends FieldValues>(props: Props<Values> & { most: number }) {
  return <Attachments {...props} accept="image" toValue={(paths) => paths} />;
}
