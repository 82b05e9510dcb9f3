import { useRoute } from '@react-navigation/native';
import type { Permission } from '@resident/contract/roles';
import { createContext, type ComponentType } from 'react';
import type { IconName } from '@/components/ui/icon';
import type { Texts } from '@/locales';

/** Each screen's params. A section adds its own screens to this interface. */
export interface Screens {
  Home: undefined;
}

export type ScreenName = keyof Screens;

export interface ScreenEntry {
  /** Under `/p/<property id>/`. */
  path: string;
  /** A function, so that on the web a screen's modules run only when it is first opened. */
  getComponent(): ComponentType;
  can?: Permission;
}

/** A tab or sidebar entry, with its stack of screens. The first screen is its top. */
export interface Section {
  name: keyof Texts['common']['sections'];
  icon: IconName;
  can?: Permission;
  screens: Partial<Record<ScreenName, ScreenEntry>>;
}

export const topOf = (section: Section): ScreenName => Object.keys(section.screens)[0] as ScreenName;

/** The five tabs. On phones the other sections are reached through More. */
export const TABS: Section['name'][] = ['home', 'board', 'bookings', 'events', 'more'];

/** The sections that the user may open. A context, because screens need them and sections import screens. */
export const SectionsContext = createContext<Section[]>([]);

export function useParams<Name extends ScreenName>(): NonNullable<Screens[Name]> {
  return (useRoute().params ?? {}) as NonNullable<Screens[Name]>;
}
