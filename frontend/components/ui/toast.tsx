import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useToast } from '@/store/toast';
import { Icon } from './icon';
import { Text } from './text';

/** Floats at the foot of its parent, and lets taps through to what lies under it. */
export function Toast({ className }: { className: string }) {
  const message = useToast((state) => state.message);
  useEffect(() => {
    // iOS has no live regions.
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View
      role="status"
      aria-live="polite"
      style={{ pointerEvents: 'none' }}
      className={`absolute inset-x-4 items-center ${className}`}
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
