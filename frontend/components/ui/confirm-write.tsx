import type { ComponentProps } from 'react';
import type { Write } from '@/api/use-write';
import { ConfirmDialog } from './dialog';

type Props = Omit<ComponentProps<typeof ConfirmDialog>, 'onConfirm' | 'busy' | 'error'> & {
  write: Write<void>;
  onDone?(): void;
};

/** Asks before a write that takes no input, and closes once it has succeeded. */
export function ConfirmWrite({ write, onDone, onClose, ...dialog }: Props) {
  function close(): void {
    write.reset();
    onClose();
  }
  function succeed(): void {
    close();
    onDone?.();
  }
  return (
    <ConfirmDialog
      {...dialog}
      busy={write.isPending}
      error={write.error}
      onConfirm={() => write.mutate(undefined, { onSuccess: succeed })}
      onClose={close}
    />
  );
}
