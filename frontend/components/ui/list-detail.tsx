import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useRoomForDetail } from '@/navigation/use-go';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props {
  list: ReactNode;
  /** The selected row's content, if one is selected. */
  detail: ReactNode;
  /** Fills the empty half until a row is chosen. */
  hint: { icon: IconName; text: string };
}

/** Side by side where there is room. Elsewhere it is the detail when there is one, and otherwise the list. */
export function ListDetail({ list, detail, hint }: Props) {
  const { width } = useWindowDimensions();
  if (!useRoomForDetail()) return detail || list;
  return (
    <View className="flex-1 flex-row">
      <View className="border-r border-line" style={{ width: Math.min(400, Math.max(290, width * 0.31)) }}>
        {list}
      </View>
      <View className="flex-1">
        {detail || (
          <View className="flex-1 items-center justify-center gap-3 p-8">
            <Icon name={hint.icon} color="field" size={36} />
            <Text className="text-center text-soft">{hint.text}</Text>
          </View>
        )}
      </View>
    </View>
  );
}
