import { View } from 'react-native';

const WINDOWS = [0, 1, 2, 3];

/** The app's mark: a town house with one lit window. */
export function Logo() {
  return (
    <View
      aria-hidden
      className="h-18 w-18 items-center justify-end self-center overflow-hidden rounded-3xl bg-primary"
    >
      <View className="absolute top-3.5 h-7 w-7 rotate-45 rounded-sm bg-on-primary" />
      <View className="h-11 w-10 flex-row flex-wrap justify-center gap-x-2 gap-y-2.5 bg-on-primary px-1 pt-1">
        {WINDOWS.map((index) => (
          <View key={index} className={`h-2.5 w-2 rounded-sm ${index === 1 ? 'bg-lamp' : 'bg-primary'}`} />
        ))}
      </View>
    </View>
  );
}
