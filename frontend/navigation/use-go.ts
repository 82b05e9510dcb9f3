import {
  CommonActions,
  StackActions,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useIsWide } from '@/lib/theme';
import { SectionsContext, TABS, topOf, type ScreenName, type Screens } from './section';

type Destination<Name extends ScreenName> = undefined extends Screens[Name]
  ? [name: Name, params?: Screens[Name]]
  : [name: Name, params: Screens[Name]];

/** Beside the sidebar, a list and its detail need this much. */
export function useRoomForDetail(): boolean {
  const { width } = useWindowDimensions();
  return useIsWide() && width >= 1000;
}

/** The last step from one section into another, which Back retraces. */
let arrival: { from?: string; at: ScreenName; atDetail: boolean } | undefined;

function noteArrival(step: typeof arrival): void {
  arrival = step;
}

export const forgetArrival = (): void => noteArrival(undefined);

/** Moves between the screens of the open property. */
export function useGo() {
  const navigation = useNavigation();
  const route = useRoute();
  const sections = use(SectionsContext);
  const isFirst = useNavigationState((state) => state.routes[0]?.key === route.key);
  const wide = useIsWide();
  const roomForDetail = useRoomForDetail();

  const sectionOf = (name: string) => sections.find((section) => name in section.screens);
  const here = sectionOf(route.name);
  const selected = (route.params as { id?: string } | undefined)?.id;
  const isTop = here !== undefined && topOf(here) === route.name && (!selected || roomForDetail);

  function to<Name extends ScreenName>(...[name, params]: Destination<Name>): void {
    const section = sectionOf(name);
    if (!section) return;
    navigation.dispatch(
      section === here
        ? CommonActions.navigate(name, params, { pop: true })
        : CommonActions.navigate(section.name, { screen: name, params, initial: false, pop: true }),
    );
    if (section !== here) noteArrival({ from: here?.name, at: name, atDetail: 'id' in (params ?? {}) });
  }

  function back(): void {
    // A detail has its list's name, and one opened from the list goes back to the list.
    const origin = arrival?.at === route.name && (arrival.atDetail || !selected) ? arrival.from : undefined;
    if (origin) forgetArrival();
    if (isTop) navigation.dispatch(CommonActions.navigate(origin ?? 'more'));
    else if (!isFirst) navigation.dispatch(StackActions.pop());
    else if (here) navigation.dispatch(StackActions.replace(topOf(here)));
    // Someone who came here from another section goes back to it.
    if (origin && !isTop) navigation.dispatch(CommonActions.navigate(origin));
  }

  return {
    /** Opens a screen. If it is already in the stack, goes back to it with the new params. */
    to,
    /** Puts a screen of the same section in this one's place. */
    replace: <Name extends ScreenName>(...[name, params]: Destination<Name>) =>
      navigation.dispatch(StackActions.replace(name, params)),
    back,
    isTop,
    hasBack: !isTop || (!wide && !TABS.includes(here.name)),
    toProperties: () => navigation.dispatch(CommonActions.navigate('Properties')),
    toNewProperty: () => navigation.dispatch(CommonActions.navigate('Setup')),
  };
}

/** For a screen at `…/:id?` that shows a `ListDetail`. On a phone, the detail is pushed over the list. */
export function useSelection() {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const { back } = useGo();
  const beside = useRoomForDetail();
  const id = (params as { id?: string } | undefined)?.id;
  return {
    id,
    /** The detail has the screen to itself, so the title bar is the detail's. */
    alone: id !== undefined && !beside,
    select: (next: string) =>
      navigation.dispatch(
        beside || id
          ? CommonActions.setParams({ id: next })
          : StackActions.push(name, { ...params, id: next }),
      ),
    clear: () => (beside ? navigation.dispatch(CommonActions.setParams({ id: undefined })) : back()),
  };
}
