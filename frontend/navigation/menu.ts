import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { useHome } from '@/api/home';
import { useProperty } from '@/lib/property';
import { SectionsContext, topOf } from './section';
import { forgetArrival } from './use-go';

/** The sections that the user may open, with how much waits for them in each. */
export function useMenu() {
  const { t } = useTranslation();
  const { data } = useHome(useProperty());
  const waiting: Record<string, number | undefined> = {
    sign: data?.unsigned_documents,
    invoices: data?.invoices_for_me,
  };
  return use(SectionsContext).map((section) => ({
    name: section.name,
    icon: section.icon,
    top: topOf(section),
    label: t(`sections.${section.name}`),
    waiting: waiting[section.name] ?? 0,
  }));
}

export type MenuEntry = ReturnType<typeof useMenu>[number];

/** A tab always opens at its top, so that it is a sure way home. */
export function openEntry({ navigation }: BottomTabBarProps, { name, top }: MenuEntry): void {
  forgetArrival();
  const { state, params } = navigation.getState().routes.find((route) => route.name === name) ?? {};
  const atTop = state ? state.routes.every((route) => route.name === top && !route.params) : !params;
  // A new state mounts the screen afresh, which takes several times as long as showing it.
  navigation.navigate(name, atTop ? undefined : { state: { routes: [{ name: top }] } });
}
