import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { cn } from '@/lib/cn';
import { useRefreshControl } from './use-refresh';

/** Text never stretches across a whole desktop. */
export const COLUMN = 'w-full max-w-[720px] self-center';

interface Props {
  children: ReactNode;
  /** Takes the whole width, for a grid. */
  full?: boolean;
  className?: string;
}

/** A screen's scrolling content. */
export function Body({ children, full, className }: Props) {
  return (
    <ScrollView
      tabIndex={0}
      className="flex-1"
      contentContainerClassName="grow p-4"
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl()}
    >
      <View className={cn('grow gap-3', !full && COLUMN, className)}>{children}</View>
    </ScrollView>
  );
}

/** The white bar under the content that pins a screen's main action. */
export function ActionBar({ children, full, className }: Props) {
  return (
    <View className="max-h-[60%] border-t border-line bg-card">
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-4 py-3">
        <View className={cn('gap-2.5', !full && COLUMN, className)}>{children}</View>
      </ScrollView>
    </View>
  );
}
