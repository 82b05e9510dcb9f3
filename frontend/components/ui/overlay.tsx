import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { useCloseOnLeave } from '@/hooks/use-close-on-leave';

/** Lies over the whole window, system bars included, for as long as it is mounted. */
export function Overlay({
  label,
  onClose,
  children,
}: {
  label: string;
  onClose(): void;
  children: ReactNode;
}) {
  useCloseOnLeave(onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
