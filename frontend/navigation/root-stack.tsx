import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKnownMe } from '@/api/me';
import { Spinner } from '@/components/ui/loaded';
import { inViewLayout } from '@/lib/in-view';
import { placesOf, type Place } from '@/lib/property';
import { useColors } from '@/lib/theme';
import { PickerScreen } from '@/screens/properties/picker-screen';
import { SetupScreen } from '@/screens/properties/setup-screen';
import { useSession } from '@/store/session';
import { linking, type RootScreens } from './linking';
import { PropertyTabs } from './property-tabs';

const Stack = createNativeStackNavigator<RootScreens>();

function OpenProperty({ route, navigation }: NativeStackScreenProps<RootScreens, 'Property'>) {
  const { data: me, isFetching } = useKnownMe();
  const { propertyId } = route.params;
  const place = useMemo(() => me && placesOf(me).find(({ id }) => id === propertyId), [me, propertyId]);

  useEffect(() => {
    if (place) useSession.setState({ lastPropertyId: place.id });
    else if (!isFetching) navigation.reset({ routes: [{ name: 'Properties' }] });
  }, [place, isFetching, navigation]);

  return place ? <PropertyTabs key={place.id} place={place} /> : <Spinner />;
}

/** With no address to follow, the app opens the only property or the one last used, and otherwise the picker. */
function firstPlace(places: Place[]): Place | undefined {
  return places.length === 1
    ? places[0]
    : places.find(({ id }) => id === useSession.getState().lastPropertyId);
}

export function RootStack({ places }: { places: Place[] }) {
  const { t } = useTranslation();
  const { page } = useColors();
  const [links] = useState(linking);
  const [first] = useState(() => firstPlace(places));
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );

  return (
    <NavigationContainer
      linking={links}
      theme={theme}
      documentTitle={{ formatter: (options) => options?.title ?? t('appName') }}
    >
      <Stack.Navigator
        initialRouteName={first ? 'Property' : 'Properties'}
        screenOptions={{ headerShown: false }}
        screenLayout={inViewLayout}
      >
        <Stack.Screen name="Properties" getComponent={() => PickerScreen} />
        <Stack.Screen name="Setup" getComponent={() => SetupScreen} />
        <Stack.Screen name="Property" component={OpenProperty} initialParams={{ propertyId: first?.id }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
