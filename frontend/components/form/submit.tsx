import { ActionBar } from '@/components/ui/body';
import { Button, type ButtonProps } from '@/components/ui/button';
import { FailureNotice } from '@/components/ui/notice';
import type { Submission } from '@/hooks/use-form';

type Props = ButtonProps & { form: Submission };

/** A form's button, under any failure that belongs to no field. */
export function Submit({ form, ...button }: Props) {
  return (
    <>
      <FailureNotice error={form.error} onRetry={form.submit} />
      <Button writes busy={form.busy} onPress={form.submit} {...button} />
    </>
  );
}

export function SubmitBar(props: Props) {
  return (
    <ActionBar>
      <Submit {...props} />
    </ActionBar>
  );
}

/** Spread on a `ConfirmDialog` whose children are the form's fields. */
export const confirming = (form: Submission) => ({
  onConfirm: form.submit,
  busy: form.busy,
  error: form.error,
});
