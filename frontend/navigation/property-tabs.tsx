import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SaveAhead } from '@/api/save-ahead';
import { Toast } from '@/components/ui/toast';
import { cn } from '@/lib/cn';
import { inViewLayout } from '@/lib/in-view';
import { PropertyContext, useProperty, type Place } from '@/lib/property';
import { useIsWide } from '@/lib/theme';
import { SectionsContext, type Section } from './section';
import { SECTIONS } from './sections';
import { Sidebar } from './sidebar';
import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

function SectionStack({ section }: { section: Section }) {
  const { can } = useProperty();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = useIsWide() ? bottom : 0;
  // On the web a tab out of view would stay within the keyboard's reach.
  // It keeps its layout, or its list would have to measure every row again.
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <View className={cn('flex-1', hidden && 'web:invisible')} style={{ paddingBottom }}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={inViewLayout}>
        {Object.entries(section.screens)
          .filter(([, screen]) => can(screen.can ?? 'take_part'))
          .map(([name, { getComponent }]) => (
            <Stack.Screen key={name} name={name} getComponent={getComponent} />
          ))}
      </Stack.Navigator>
    </View>
  );
}

/** What the property's type or the user's roles rule out has no screen here, so no address reaches it either. */
export function PropertyTabs({ place }: { place: Place }) {
  const wide = useIsWide();
  const { left, right } = useSafeAreaInsets();
  const sections = useMemo(
    () => SECTIONS.filter((section) => place.can(section.can ?? 'take_part')),
    [place],
  );
  return (
    <PropertyContext value={place}>
      <SectionsContext value={sections}>
        <View className="flex-1" style={{ paddingLeft: left, paddingRight: right }}>
          <Tabs.Navigator
            // Android's back button leads to Home, and from there out of the app.
            backBehavior={Platform.OS === 'web' ? 'history' : 'firstRoute'}
            screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
            tabBar={(props) => (wide ? <Sidebar {...props} /> : <TabBar {...props} />)}
          >
            {sections.map((section) => (
              <Tabs.Screen key={section.name} name={section.name}>
                {() => <SectionStack section={section} />}
              </Tabs.Screen>
            ))}
          </Tabs.Navigator>
          <Toast />
          <SaveAhead />
        </View>
      </SectionsContext>
    </PropertyContext>
  );
}
