import { ScrollView, View } from 'react-native';
import type { PanAreaProps } from './pages-props';

export function PanArea({ label, width, height, onScroll, children }: PanAreaProps) {
  return (
    <ScrollView
      nestedScrollEnabled
      aria-label={label}
      onScroll={({ nativeEvent }) => onScroll?.(nativeEvent.contentOffset.y)}
    >
      <ScrollView horizontal nestedScrollEnabled contentContainerClassName="grow justify-center">
        <View style={{ width, height }}>{children}</View>
      </ScrollView>
    </ScrollView>
  );
}
