import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSidebarWidth } from '@/hooks/use-sidebar-width';
import { cn } from '@/lib/cn';
import { useIsWide } from '@/lib/theme';
import { useToast } from '@/store/toast';
import { Icon } from './icon';
import { Text } from './text';

/** Floats over the content, above the bars at its foot, and lets taps through to what lies under it. */
export function Toast() {
  const wide = useIsWide();
  const sidebar = useSidebarWidth();
  const message = useToast((state) => state.message);
  useEffect(() => {
    // iOS has no live regions.
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View
      role="status"
      aria-live="polite"
      style={{ pointerEvents: 'none', marginLeft: wide ? sidebar : 0 }}
      className={cn('absolute inset-x-4 items-center', wide ? 'bottom-24' : 'bottom-36')}
    >
      {message ? (
        <View className="max-w-full flex-row items-center gap-2.5 rounded-xl bg-ink px-4 py-3">
          <Icon name="check-circle" color="card" />
          <Text variant="strong" className="shrink text-card">
            {message}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
