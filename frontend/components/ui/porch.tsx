import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from './logo';
import { Heading, Text } from './text';

/** A screen outside any property, such as sign-in or the picker: one centred column under the mark. */
export function Porch({ title, text, children }: { title: string; text?: string; children: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow items-center justify-center p-5"
      >
        <View className="w-full max-w-[420px] gap-4">
          <Logo />
          <Heading level={1} variant="figure" className="text-center">
            {title}
          </Heading>
          {text ? <Text className="text-center text-soft">{text}</Text> : null}
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
