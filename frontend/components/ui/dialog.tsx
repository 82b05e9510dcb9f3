import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from '@/lib/cn';
import { Button } from './button';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { FailureNotice } from './notice';
import { Overlay } from './overlay';
import { Heading, Text } from './text';
import type { Tone } from './tone';

interface DialogProps {
  title: string;
  text?: string;
  icon?: IconName;
  tone?: Tone;
  children?: ReactNode;
  /** Gives up its padding, and on the smallest phones its margins, for content that needs the width. */
  bleeds?: boolean;
  onClose(): void;
}

/** Open for as long as it is mounted. A tap beside it does nothing, so a slip loses no text. */
export function Dialog({ title, text, icon, tone, children, bleeds, onClose }: DialogProps) {
  const { top, bottom } = useSafeAreaInsets();

  return (
    <Overlay label={title} onClose={onClose}>
      <View className="flex-1 bg-scrim" style={{ paddingTop: top, paddingBottom: bottom }}>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName={cn('grow items-center justify-center p-4', bleeds && 'px-0')}
          >
            <View
              className={cn(
                'w-full max-w-[420px] gap-3.5 rounded-3xl border border-line bg-card p-5',
                bleeds && 'max-w-[22.375rem] px-0.5',
              )}
            >
              {icon && <IconTile round icon={icon} tone={tone} />}
              <Heading variant="dialogTitle" className="text-center">
                {title}
              </Heading>
              {text ? <Text className="text-center">{text}</Text> : null}
              {children}
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </View>
    </Overlay>
  );
}

/** Equal buttons side by side, which stack when their labels need the room. Give each `className={ACTION}`. */
export function Actions({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-2.5">{children}</View>;
}

export const ACTION = 'min-w-[45%] grow';

interface ConfirmProps extends DialogProps {
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  onConfirm(): void;
  busy?: boolean;
  error?: unknown;
  /** What it confirms needs no server, so it works offline. */
  local?: boolean;
}

/** Asks before a write, and stays open with the reason if that fails. Fields go in as children. */
export function ConfirmDialog(props: ConfirmProps) {
  const { confirmLabel, cancelLabel, danger, onConfirm, busy, error, local, children, ...dialog } = props;
  const { t } = useTranslation();
  return (
    <Dialog tone={danger ? 'bad' : 'info'} {...dialog}>
      {children}
      <FailureNotice error={error} onRetry={onConfirm} />
      <Actions>
        <Button
          variant="outline"
          label={cancelLabel ?? t('notNow')}
          onPress={dialog.onClose}
          className={ACTION}
        />
        <Button
          variant={danger ? 'danger' : 'primary'}
          label={confirmLabel}
          writes={!local}
          busy={busy}
          onPress={onConfirm}
          className={ACTION}
        />
      </Actions>
    </Dialog>
  );
}
