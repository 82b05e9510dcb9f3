import type { Ref } from 'react';
import { Platform, Pressable, type PressableProps, type View } from 'react-native';
import { cn } from '@/lib/cn';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress?(): void;
  'aria-current'?: boolean | 'page';
  ref?: Ref<View>;
}

/** What everything pressable is made of: at least 44 px high, and it shows that it was pressed. */
export function Touchable({ role = 'button', className, onPress, ...props }: TouchableProps) {
  // On the web, Pressable answers the space bar only for buttons, and leaves Enter on a link to the browser.
  const key = role === 'button' ? undefined : role === 'link' ? 'Enter' : ' ';
  const keyboard = Platform.OS === 'web' && {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== key || props.disabled) return;
      event.preventDefault();
      onPress?.();
    },
  };
  return (
    <Pressable
      role={role}
      className={cn('min-h-11 active:opacity-70', className)}
      // A phone's screen reader knows no "current", only "selected".
      aria-selected={Platform.OS !== 'web' && props['aria-current'] ? true : undefined}
      onPress={() => onPress?.()}
      {...keyboard}
      {...props}
    />
  );
}
