import type { ComponentProps } from 'react';
import type { Write } from '@/api/use-write';
import { toast } from '@/store/toast';
import { ConfirmDialog } from './dialog';

type Props<Input> = Omit<ComponentProps<typeof ConfirmDialog>, 'onConfirm' | 'busy' | 'error'> & {
  write: Write<Input>;
  /** Shown as a toast once it has succeeded. */
  doneText?: string;
  onDone?(): void;
} & (undefined extends Input ? { input?: Input } : { input: Input });

/** Asks before a write that needs no form, and closes once it has succeeded. */
export function ConfirmWrite<Input>({ write, input, doneText, onDone, onClose, ...dialog }: Props<Input>) {
  function close(): void {
    write.reset();
    onClose();
  }

  function succeed(): void {
    close();
    if (doneText) toast(doneText);
    onDone?.();
  }

  return (
    <ConfirmDialog
      {...dialog}
      busy={write.isPending}
      error={write.error}
      onConfirm={() => write.mutate(input as Input, { onSuccess: succeed })}
      onClose={close}
    />
  );
}
